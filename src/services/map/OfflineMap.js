"use dom";

export default function OfflineMap() {
  return <div />;
}
