import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Form } from "@/components/common/use-form";
import { IconButton } from "@/design-system/atoms/button";
import { TextField, type TextFieldProps } from "@/design-system/molecules/text-field";

type Props<Values> = TextFieldProps & {
  form: Form<Values>;
  name: keyof Values & string;
  /** Makes the return key move on; without it the key submits the form. */
  onNext?(): void;
};

export function FormField<Values>({ form, name, onNext, ...props }: Props<Values>): ReactElement {
  const { value, error, touched } = form.getFieldMeta<string>(name);
  const returnKeyProps: Partial<TextFieldProps> = onNext
    ? { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: onNext }
    : { returnKeyType: "go", onSubmitEditing: () => form.isSubmitting || form.submitForm() };
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      onBlur={() => value !== "" && void form.setFieldTouched(name)}
      {...(props.multiline ? {} : returnKeyProps)}
      {...props}
    />
  );
}

export function EmailField<Values>(props: Props<Values>): ReactElement {
  return (
    <FormField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values>({
  isNew = false,
  ...props
}: Props<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? t("account.passwordHint") : undefined}
      trailing={
        <IconButton
          icon={isVisible ? "visibility-off" : "visibility"}
          label={t(isVisible ? "common.hidePassword" : "common.showPassword")}
          hasSurface={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
