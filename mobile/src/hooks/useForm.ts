import { validateInput, type FieldIssues, type InputSchema } from '@qafila/domain';
import { useFormik, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { ApiError } from '../services/api/ApiError';

export interface FieldProps<Value> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
  onBlur?: () => void;
}

export interface FormState {
  submitForm: () => void;
  isSubmitting: boolean;
  isSaved: boolean;
  hasUnsavedChanges: boolean;
  /** Why the last submission failed. */
  errorMessage: string | null;
}

export interface Form<Values> extends FormState {
  values: Values;
  getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
  setValues: (values: Partial<Values>) => void;
}

interface FormOptions<Values, Input> {
  /** The schema of the route that receives the input. */
  schema: InputSchema<Input>;
  initialValues: Values;
  /** Converts the values to the schema's input, where the two differ. */
  getInput?: (values: Values) => unknown;
  onSubmit: (input: Input) => Promise<unknown>;
}

export function useForm<Values extends FormikValues, Input>({
  schema,
  initialValues,
  getInput = (values) => values,
  onSubmit,
}: FormOptions<Values, Input>): Form<Values> {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isSaved, setIsSaved] = useState(false);
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isSubmittingRef = useRef(false);

  function translateIssues(issues: FieldIssues = {}): Record<string, string> {
    return Object.fromEntries(
      Object.entries(issues).map(([name, { code, limit }]) => [name, t(`validation.${code}`, { limit })]),
    );
  }

  const formik = useFormik({
    initialValues,
    validateOnBlur: false,
    validate(values) {
      const result = validateInput(schema, getInput(values));
      return result.isValid ? {} : translateIssues(result.issues);
    },
    async onSubmit(values) {
      const result = validateInput(schema, getInput(values));
      if (!result.isValid) return;
      await onSubmit(result.value);
      setIsSaved(true);
    },
  });

  function submitForm(): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    void formik
      .submitForm()
      .catch((error: unknown) => {
        if (!(error instanceof ApiError)) crashReporter.reportError(error);
        setSubmitError(error);
      })
      .finally(() => (isSubmittingRef.current = false));
  }

  function getFormErrorMessage(): string | null {
    if (submitError) return getErrorMessage(t, submitError);
    return formik.submitCount > 0 && !formik.isValid ? t('errors.VALIDATION_FAILED') : null;
  }

  const serverFieldErrors = translateIssues(submitError instanceof ApiError ? submitError.fields : undefined);

  return {
    values: formik.values,
    getFieldProps(name) {
      const { touched, error } = formik.getFieldMeta(name);
      return {
        value: formik.values[name],
        error: (touched || formik.submitCount > 0 ? error : undefined) ?? serverFieldErrors[name],
        onChange(value) {
          setSubmitError(null);
          void formik.setFieldValue(name, value);
        },
        onBlur: () => void formik.setFieldTouched(name),
      };
    },
    setValues: (values) => void formik.setValues((currentValues) => ({ ...currentValues, ...values })),
    submitForm,
    isSubmitting: formik.isSubmitting,
    isSaved,
    hasUnsavedChanges: formik.dirty && !isSaved,
    errorMessage: getFormErrorMessage(),
  };
}
