import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

export function RadioRow({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          tone={isSelected ? "primary" : "muted"}
        />
      }
      {...props}
    />
  );
}
