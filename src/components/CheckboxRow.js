import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

export function CheckboxRow({ value, onValueChange, ...props }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      trailing={
        <Icon
          name={value ? "checkbox-marked" : "checkbox-blank-outline"}
          tone={value ? "primary" : "muted"}
        />
      }
      onPress={() => onValueChange(!value)}
      {...props}
    />
  );
}
