import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

import { classifySignInError } from "~/account/classifySignInError";

/** The form of one sign-in step. A rejection of `sendRequest(values)` becomes a form error. */
export function useSignInStep({ schema, defaultValues, sendRequest }) {
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const { errors, isSubmitting } = form.formState;

  function showError(error) {
    const { field, message } = classifySignInError(error);
    form.setError(field, { message });
  }

  const submitValues = form.handleSubmit((values) =>
    sendRequest(values).catch(showError),
  );

  return {
    form,
    isSubmitting,
    rootErrorKey: errors.root?.message,
    showError,
    // The keyboard's action key stays enabled during a request.
    submitForm: () => !isSubmitting && submitValues(),
  };
}
