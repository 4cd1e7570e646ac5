import { type FormikErrors, type FormikProps, type FormikValues, useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { describeError } from "@/components/common/error-message";
import { ApiError, type FailureCode } from "@/domain/api-error";
import type { InputProblem } from "@/domain/input-rules";

type Options<Values> = {
  initialValues: Values;
  /** The shared rules of domain/input-rules.ts, by field. */
  rules?: { [Name in keyof Values]?: (value: Values[Name]) => InputProblem | undefined };
  /** Further checks, as sentences by field. */
  validate?(values: Values): FormikErrors<Values>;
  /** The field beside which a refusal from the server belongs. */
  fieldByErrorCode?: Partial<Record<FailureCode, keyof Values & string>>;
  onSubmit(values: Values): unknown;
};

/** `submitError` is a failure that belongs to no field. */
export type Form<Values> = FormikProps<Values> & { submitError: unknown };

export function useForm<Values extends FormikValues>(options: Options<Values>): Form<Values> {
  const { t } = useTranslation();

  function validateValues(values: Values): FormikErrors<Values> {
    const entries = Object.keys(values).flatMap((name) => {
      const problem = options.rules?.[name]?.(values[name]);
      return problem ? [[name, t(`common.input.${problem}`)]] : [];
    });
    return { ...options.validate?.(values), ...Object.fromEntries(entries) };
  }

  function findFieldError(error: unknown): { name: string; message: string } | undefined {
    if (!(error instanceof ApiError)) return undefined;
    const name =
      options.fieldByErrorCode?.[error.code] ??
      Object.keys(error.fields).find((field) => field in options.initialValues);
    const message =
      error.code === "invalidInput" ? t("common.input.rejected") : describeError(t, error);
    return name === undefined ? undefined : { name, message };
  }

  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    validate: validateValues,
    // Validating on blur would erase the server's message when the keyboard closes.
    validateOnBlur: false,
    async onSubmit(values, { setFieldError, setStatus }) {
      setStatus(undefined);
      try {
        await options.onSubmit(values);
      } catch (error) {
        const fieldError = findFieldError(error);
        if (fieldError) setFieldError(fieldError.name, fieldError.message);
        else setStatus(error);
      }
    },
  });
  return { ...formik, submitError: formik.status };
}
