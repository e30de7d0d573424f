import {
  Controller,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useValidationMessage } from '@/components/ui/useValidationMessage';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** A translated refusal from the server, shown unless the field has a validation error. */
  serverError?: string | null;
};

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  serverError,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const translateError = useValidationMessage();

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={
            translateError(fieldState.error?.message) ??
            serverError ??
            undefined
          }
        />
      )}
    />
  );
}
