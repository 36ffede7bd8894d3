import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useRouteMutation, useRouteQuery } from '@/api/client/queries';
import { signIn, type IdentityToLink } from '@/api/client/session';
import { useShop } from '@/api/client/shop';
import { accountRoutes, codeRequest, PROVIDER_TITLES } from '@/api/contract/accounts';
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
import { offerBiometrics } from './Biometrics';
import { LegalLinks } from './LegalScreen';
import { ProviderButtons } from './ProviderButtons';

const codeForm = accountRoutes.verifyCode.body.pick({ code: true });

interface EmailStepProps {
  email: string;
  identity?: IdentityToLink;
  onIdentity(identity: IdentityToLink | undefined): void;
  onSent(email: string): void;
  onSignedIn(): void;
}

function EmailStep({ email, identity, onIdentity, onSent, onSignedIn }: EmailStepProps): ReactNode {
  const { control, handleSubmit, trigger, setValue } = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: { email },
  });
  const consent = useController({ control, name: 'consent' });
  const request = useRouteMutation(accountRoutes.requestCode);
  const submit = handleSubmit((body) => request.mutate({ body }, { onSuccess: () => onSent(body.email) }));
  return (
    <Screen
      title="Вход"
      footer={<Button label="Получить код" loading={request.isPending} onPress={submit} />}
    >
      {identity ? (
        <Notice
          title="Подтвердите почту"
          message={`Один раз введите код из письма, и дальше ${PROVIDER_TITLES[identity.provider]} будет открывать этот аккаунт.`}
        >
          <Button variant="link" label="Войти без привязки" onPress={() => onIdentity(undefined)} />
        </Notice>
      ) : (
        <Text color="muted">
          Пришлём код на почту. Корзина, заказы и реквизиты одни и те же в приложении и на сайте.
        </Text>
      )}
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
      {!identity && (
        <ProviderButtons
          checkConsent={() => trigger('consent')}
          onSignedIn={onSignedIn}
          onCodeRequired={(toLink) => {
            if (toLink.email) setValue('email', toLink.email);
            onIdentity(toLink);
          }}
        />
      )}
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

interface CodeStepProps {
  email: string;
  linkTicket?: string;
  onChangeEmail(): void;
  onSignedIn(): void;
}

function CodeStep({ email, linkTicket, onChangeEmail, onSignedIn }: CodeStepProps): ReactNode {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(codeForm), defaultValues: { code: '' } });
  const isDemo = Boolean(useShop().data?.demo);
  const resend = useRouteMutation(accountRoutes.requestCode);
  const verify = useMutation({
    mutationFn: (code: string) => signIn(email, code, linkTicket),
    onSuccess: onSignedIn,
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
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  const [identity, setIdentity] = useState<IdentityToLink>();

  function leave(): void {
    // Only a screen of our own may come next.
    if (next && /^\/\w/.test(next)) router.dismissTo(next);
    else goBack();
    void offerBiometrics();
  }
  return isSent ? (
    <CodeStep
      email={email}
      linkTicket={identity?.linkTicket}
      onChangeEmail={() => setStep({ email, isSent: false })}
      onSignedIn={leave}
    />
  ) : (
    <EmailStep
      email={email}
      identity={identity}
      onIdentity={setIdentity}
      onSent={(to) => setStep({ email: to, isSent: true })}
      onSignedIn={leave}
    />
  );
}
