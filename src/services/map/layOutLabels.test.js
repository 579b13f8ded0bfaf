import { layOutLabels } from "./layOutLabels";

function getLabelSides(towns) {
  const labels = layOutLabels({
    towns,
    size: { x: 400, y: 400 },
    measureWidth: () => 60,
  });
  return labels.map(({ town, side }) => [town.name, side]);
}

describe("layOutLabels", () => {
  it("names the largest town under the marker above it", () => {
    const towns = [
      { name: "Lyon", x: 205, y: 203, distanceM: 5000 },
      { name: "Villeurbanne", x: 200, y: 200, distanceM: 0 },
    ];

    expect(getLabelSides(towns)).toEqual([["Lyon", "marker"]]);
  });

  it("does not name the marker after a distant town that it covers", () => {
    const towns = [{ name: "Turin", x: 205, y: 203, distanceM: 150_000 }];

    expect(getLabelSides(towns)).toEqual([]);
  });

  it("drops the smaller of two towns that collide", () => {
    const towns = [
      { name: "Geneva", x: 100, y: 100 },
      { name: "Annemasse", x: 110, y: 104 },
    ];

    expect(getLabelSides(towns)).toEqual([["Geneva", "right"]]);
  });

  it.each([
    ["the right edge", { x: 380, y: 100 }],
    ["the marker", { x: 160, y: 200 }],
  ])("moves a label left of its town to clear %s", (name, point) => {
    expect(getLabelSides([{ name: "Turin", ...point }])).toEqual([
      ["Turin", "left"],
    ]);
  });
});
