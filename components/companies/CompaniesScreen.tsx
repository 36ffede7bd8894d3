import { useState, type ReactNode } from 'react';
import { useRouteMutation, useRouteQuery } from '@/api/client/queries';
import { companyRoutes, type BuyerProfile } from '@/api/contract/companies';
import { RequireAccount } from '@/components/account/RequireAccount';
import {
  Badge,
  Button,
  confirm,
  EmptyState,
  ErrorNotice,
  List,
  ListRow,
  QueryState,
  Screen,
} from '@/components/ui';
import { CompanyForm } from './CompanyForm';

export function taxIdsOf({ inn, kpp }: BuyerProfile): string {
  return kpp ? `ИНН ${inn}, КПП ${kpp}` : `ИНН ${inn}`;
}

function Editor({ profile, onDone }: { profile?: BuyerProfile; onDone(): void }): ReactNode {
  const remove = useRouteMutation(companyRoutes.deleteProfile, [companyRoutes.listProfiles]);
  const update = useRouteMutation(companyRoutes.updateProfile, [companyRoutes.listProfiles]);

  async function askToRemove({ id, name }: BuyerProfile): Promise<void> {
    const question = {
      title: 'Удалить реквизиты?',
      message: `${name}. Выставленные счета не изменятся.`,
      confirmLabel: 'Удалить',
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ params: { id } }, { onSuccess: onDone });
  }

  return (
    <>
      <CompanyForm profile={profile} onSaved={onDone} />
      {profile && !profile.isDefault && (
        <Button
          variant="secondary"
          label="Сделать основной"
          onPress={() =>
            update.mutate({ params: profile, body: { ...profile, isDefault: true } }, { onSuccess: onDone })
          }
        />
      )}
      {profile && <Button variant="danger" label="Удалить" onPress={() => askToRemove(profile)} />}
      <ErrorNotice error={remove.error ?? update.error} />
      <Button variant="link" label="Отмена" onPress={onDone} />
    </>
  );
}

function Companies(): ReactNode {
  const profiles = useRouteQuery(companyRoutes.listProfiles);
  const [editing, setEditing] = useState<{ profile?: BuyerProfile } | null>(null);
  if (editing) {
    return (
      <Screen title="Реквизиты">
        <Editor profile={editing.profile} onDone={() => setEditing(null)} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Организации"
      footer={<Button icon="plus" label="Добавить организацию" onPress={() => setEditing({})} />}
    >
      <QueryState query={profiles}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="company"
              title="Реквизитов пока нет"
              message="Введите ИНН один раз, и реквизиты попадут в каждый счёт."
            />
          ) : (
            <List>
              {items.map((profile) => (
                <ListRow
                  key={profile.id}
                  title={profile.name}
                  subtitle={taxIdsOf(profile)}
                  trailing={profile.isDefault && <Badge icon="star" label="Основная" />}
                  onPress={() => setEditing({ profile })}
                />
              ))}
            </List>
          )
        }
      </QueryState>
    </Screen>
  );
}

export default function CompaniesScreen(): ReactNode {
  return (
    <RequireAccount title="Организации">
      <Companies />
    </RequireAccount>
  );
}
