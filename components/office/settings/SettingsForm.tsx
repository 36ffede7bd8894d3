import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { useRouteMutation } from '@/api/client/queries';
import type { CallInput } from '@/api/client/transport';
import type { Route } from '@/api/contract/route';
import { settingsRoutes } from '@/api/contract/settings';
import { Button, Card, ErrorNotice, FormField, Section, toast } from '@/components/ui';

type Typed = Record<string, string>;

interface Props<Name extends string> {
  title: string;
  route: Route;
  /** Turns what was typed into the route's body. */
  schema: z.ZodType;
  labels: Record<Name, string>;
  initial: Record<NoInfer<Name>, string | number | null>;
  multiline?: boolean;
  children?: ReactNode;
}

export function SettingsForm<Name extends string>({
  title,
  route,
  schema,
  labels,
  initial,
  multiline,
  children,
}: Props<Name>): ReactNode {
  const save = useRouteMutation(route, [settingsRoutes.getSettings, route]);
  const names = Object.keys(labels) as Name[];
  const resolver: Resolver<Typed, unknown, object> = zodResolver(schema as z.ZodType<object, Typed>);
  const defaultValues: Typed = Object.fromEntries(names.map((name) => [name, String(initial[name] ?? '')]));
  const { control, handleSubmit } = useForm({ resolver, defaultValues });
  const submit = handleSubmit((body) =>
    save.mutate({ body } as CallInput<Route>, {
      onSuccess: () => toast(`Сохранено: ${title.toLowerCase()}`),
    }),
  );
  return (
    <Section title={title}>
      <Card>
        {children}
        {names.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={labels[name]}
            multiline={multiline}
            numberOfLines={multiline ? 3 : 1}
          />
        ))}
        <ErrorNotice error={save.error} />
        <Button
          variant="secondary"
          label="Сохранить"
          spokenLabel={`Сохранить: ${title.toLowerCase()}`}
          loading={save.isPending}
          onPress={submit}
        />
      </Card>
    </Section>
  );
}
