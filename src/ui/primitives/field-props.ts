type FormField<Value> = {
  state: { value: Value; meta: { errors: ({ message: string } | undefined)[] } };
  handleChange: (value: NoInfer<Value>) => void;
};

/** Connects a TanStack Form field with a zod validator to a control. */
export function getFieldProps<Value>({ state, handleChange }: FormField<Value>) {
  return { value: state.value, error: state.meta.errors[0]?.message, onChange: handleChange };
}

/** `getFieldProps` for a `TextField`. */
export function getTextFieldProps(field: FormField<string>) {
  const { onChange, ...props } = getFieldProps(field);
  return { ...props, onChangeText: onChange };
}
