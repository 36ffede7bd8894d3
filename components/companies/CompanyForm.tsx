import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRouteMutation } from '@/api/client/queries';
import { useSession } from '@/api/client/session';
import { messageOf } from '@/api/client/transport';
import {
  companyRoutes,
  kindOfInn,
  profileInput,
  type BuyerProfile,
  type CompanySuggestion,
  type ProfileInput,
} from '@/api/contract/companies';
import { Button, ErrorNotice, FormField, Notice, RadioList, Stack } from '@/components/ui';
import { cleanIdentifier, isValidInn } from '@/utils/tax-ids';

interface Props {
  profile?: BuyerProfile;
  onSaved(profile: BuyerProfile): void;
}

export function CompanyForm({ profile, onSaved }: Props): ReactNode {
  const docEmail = useSession(({ account }) => account?.email ?? '');
  const blank: ProfileInput = { inn: '', kpp: '', ogrn: '', name: '', legalAddress: '', docEmail };
  const { control, handleSubmit, setValue, trigger, clearErrors } = useForm({
    resolver: zodResolver(profileInput),
    defaultValues: profile ? { ...profile, kind: undefined } : blank,
  });
  const suggestion = useRouteMutation(companyRoutes.suggestCompany);
  const create = useRouteMutation(companyRoutes.createProfile, [companyRoutes.listProfiles]);
  const update = useRouteMutation(companyRoutes.updateProfile, [companyRoutes.listProfiles]);
  const [office, setOffice] = useState(0);
  const isCompany = kindOfInn(cleanIdentifier(useWatch({ control, name: 'inn' }))) === 'company';
  const offices = suggestion.data ? [suggestion.data, ...suggestion.data.branches] : [];

  function fill(found: CompanySuggestion, index: number): void {
    const { kpp, address } = found.branches[index - 1] ?? found;
    setOffice(index);
    // A branch buys under the head company's name, with its own KPP.
    setValue('name', found.name);
    setValue('ogrn', found.ogrn);
    setValue('kpp', kpp ?? '');
    setValue('legalAddress', address);
    clearErrors();
  }

  function changeInn(typed: string): void {
    const inn = cleanIdentifier(typed);
    setValue('inn', typed);
    suggestion.reset();
    if (inn.length === 12) setValue('kpp', '');
    if (inn.length === 10 || inn.length >= 12) void trigger('inn');
    else clearErrors('inn');
    if (isValidInn(inn)) suggestion.mutate({ query: { inn } }, { onSuccess: (found) => fill(found, 0) });
  }

  const submit = handleSubmit((body) =>
    profile
      ? update.mutate({ params: { id: profile.id }, body }, { onSuccess: onSaved })
      : create.mutate({ body }, { onSuccess: onSaved }),
  );

  return (
    <Stack gap="lg">
      <FormField
        {...{ control, name: 'inn', label: 'ИНН', inputMode: 'numeric' }}
        hint={
          suggestion.isPending
            ? 'Ищем в реестре…'
            : 'Организации или предпринимателя. Остальное подставим сами'
        }
        onChangeText={changeInn}
      />
      {suggestion.error && <Notice tone="warning" message={messageOf(suggestion.error)} />}
      {suggestion.data?.warning && <Notice tone="warning" message={suggestion.data.warning} />}
      {offices.length > 1 && (
        <RadioList
          label="Подразделение"
          value={office}
          options={offices.map(({ name, address }, value) => ({ value, label: name, description: address }))}
          onChange={(index) => suggestion.data && fill(suggestion.data, index)}
        />
      )}
      <FormField control={control} name="name" label="Название" />
      {isCompany && <FormField control={control} name="kpp" label="КПП" autoCapitalize="characters" />}
      <FormField control={control} name="ogrn" label={isCompany ? 'ОГРН' : 'ОГРНИП'} inputMode="numeric" />
      <FormField
        control={control}
        name="legalAddress"
        label="Юридический адрес"
        multiline
        numberOfLines={3}
      />
      <FormField
        control={control}
        name="docEmail"
        label="Почта для документов"
        inputMode="email"
        autoCapitalize="none"
      />
      <ErrorNotice error={create.error ?? update.error} />
      <Button label="Сохранить реквизиты" loading={create.isPending || update.isPending} onPress={submit} />
    </Stack>
  );
}
