import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

type FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> &
  TextFieldProps;

/** A `TextField` bound to react-hook-form, which focuses it when it is invalid. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({control, name, rules, ...props}: FormTextFieldProps<Values, Name>) {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
