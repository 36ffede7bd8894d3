import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRouteMutation, useRouteQuery } from '@/api/client/queries';
import { signIn } from '@/api/client/session';
import { useShop } from '@/api/client/shop';
import { accountRoutes, codeRequest } from '@/api/contract/accounts';
import { demoRoutes } from '@/api/contract/shop';
import {
  Button,
  Checkbox,
  ErrorNotice,
  FieldError,
  FormField,
  goBack,
  Notice,
  Screen,
  Stack,
  Text,
  toast,
} from '../ui';
import { LegalLinks } from './LegalScreen';

const codeForm = accountRoutes.verifyCode.body.pick({ code: true });

function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactNode {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(codeRequest), defaultValues: { email } });
  const consent = useController({ control, name: 'consent' });
  const request = useRouteMutation(accountRoutes.requestCode);
  const submit = handleSubmit((body) => request.mutate({ body }, { onSuccess: () => onSent(body.email) }));
  return (
    <Screen
      title="Вход"
      footer={<Button label="Получить код" loading={request.isPending} onPress={submit} />}
    >
      <Text color="muted">
        Пришлём код на почту. Корзина, заказы и реквизиты одни и те же в приложении и на сайте.
      </Text>
      <FormField
        control={control}
        name="email"
        label="Электронная почта"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Stack gap="none">
        <Checkbox
          label="Даю согласие на обработку персональных данных"
          checked={consent.field.value === true}
          onChange={consent.field.onChange}
        />
        <FieldError message={consent.fieldState.error?.message} />
      </Stack>
      <ErrorNotice error={request.error} />
      <LegalLinks />
    </Screen>
  );
}

function DemoCode({ email }: { email: string }): ReactNode {
  const mail = useRouteQuery(
    demoRoutes.listMail,
    { query: { to: email, limit: 1 } },
    { refetchInterval: 1000 },
  );
  const code = /\b\d{6}\b/.exec(mail.data?.items[0]?.text ?? '')?.[0];
  return (
    <Notice
      title={code ? `Код из письма: ${code}` : 'Ждём письмо'}
      message="В демо письма никуда не уходят, поэтому код показан здесь."
    />
  );
}

function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(codeForm), defaultValues: { code: '' } });
  const isDemo = Boolean(useShop().data?.demo);
  const resend = useRouteMutation(accountRoutes.requestCode);
  const verify = useMutation({
    mutationFn: (code: string) => signIn(email, code),
    // Only a screen of our own may come next.
    onSuccess: () => (next && /^\/\w/.test(next) ? router.dismissTo(next) : goBack()),
  });
  const submit = handleSubmit(({ code }) => verify.mutate(code));
  const sendAgain = (): void =>
    resend.mutate({ body: { email, consent: true } }, { onSuccess: () => toast('Новый код отправлен') });
  return (
    <Screen title="Вход" footer={<Button label="Войти" loading={verify.isPending} onPress={submit} />}>
      <Text color="muted">Код отправлен на {email}</Text>
      <FormField
        control={control}
        name="code"
        label="Код из письма"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={verify.error ?? resend.error} />
      {isDemo && <DemoCode email={email} />}
      <Stack gap="none" align="flex-start">
        <Button variant="link" label="Отправить код ещё раз" loading={resend.isPending} onPress={sendAgain} />
        <Button variant="link" label="Изменить адрес" onPress={onChangeEmail} />
      </Stack>
    </Screen>
  );
}

export function SignInScreen(): ReactNode {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onChangeEmail={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep email={email} onSent={(to) => setStep({ email: to, isSent: true })} />
  );
}
