import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Shown when the form's schema refuses the value. */
  invalidMessage: string;
}

/** A text field that belongs to a form. */
export default function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  invalidMessage,
  ...rest
}: FormFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={invalid ? invalidMessage : undefined}
      {...rest}
    />
  );
}
