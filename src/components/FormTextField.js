import { useController } from "react-hook-form";

import { TextField } from "./TextField";

export function FormTextField({
  control,
  name,
  formatError = String,
  ...props
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && formatError(error.message)}
      {...props}
    />
  );
}
