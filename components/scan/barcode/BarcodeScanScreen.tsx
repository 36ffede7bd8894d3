import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/client/transport';
import {
  Button,
  Card,
  List,
  Notice,
  Row,
  Screen,
  Section,
  size,
  Stack,
  Stepper,
  Text,
  TextField,
  Toggle,
  useColors,
} from '@/components/ui';
import { MAX_LINE_QTY } from '@/utils/cart';
import { MAX_CODE_LENGTH } from '@/utils/codes';
import { sum } from '@/utils/money';
import { Camera } from '../camera/Camera';
import { NoCamera, useCameraControls } from '../camera/controls';
import { finishScanning, useScans, type Count } from './use-scans';

/** Also takes a desk scanner, which types a code and presses Enter. */
function TypedCode({
  disabled,
  onCode,
}: {
  disabled: boolean;
  onCode(code: string): Promise<boolean>;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const isBlocked = disabled || !typed.trim();
  async function submit(): Promise<void> {
    if (isBlocked) return;
    setTyped('');
    // A mistyped code comes back to be corrected, unless the next one has been begun.
    if (!(await onCode(typed))) setTyped((next) => next || typed);
  }
  return (
    <Row align="flex-end">
      <Stack grow>
        <TextField
          label="Код или артикул"
          value={typed}
          maxLength={MAX_CODE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          blurOnSubmit={false}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      </Stack>
      <Button variant="secondary" label="Добавить" disabled={isBlocked} onPress={submit} />
    </Row>
  );
}

function CountRow({ product, qty, onChange }: Count & { onChange(by: number): void }): ReactNode {
  return (
    <Row padding="md" wrap>
      <Stack gap="none" grow style={{ minWidth: 3 * size.target }}>
        <Text variant="smallStrong">{product.name}</Text>
        <Text variant="caption" color="muted">
          {product.sku}
        </Text>
      </Stack>
      <Stepper
        label={`Отсканировано, ${product.sku}`}
        min={0}
        max={MAX_LINE_QTY}
        value={qty}
        onChange={(next) => onChange(next - qty)}
      />
    </Row>
  );
}

export function BarcodeScanScreen(): ReactNode {
  const [isMulti, setMulti] = useState(false);
  const { counts, unanswered, onSighting, take, retry, change } = useScans(isMulti);
  const { status, isUnavailable, torchButton, cameraProps } = useCameraControls();
  const isOnline = useIsOnline();
  const { chrome } = useColors();

  const footer = (isMulti || counts.length > 0) && (
    <Button label="Готово" icon="cart" onPress={finishScanning} />
  );
  return (
    <Screen title="Штрихкод" actions={torchButton} footer={footer}>
      <Stack>
        <Card
          padding="none"
          style={{
            height: 5 * size.target,
            backgroundColor: chrome,
            display: isUnavailable ? 'none' : 'flex',
          }}
        >
          <Camera {...cameraProps} onCode={(code, atMs) => isOnline && onSighting(code, atMs)} />
        </Card>
        {isUnavailable && <NoCamera status={status} otherWay="введите код" />}
        {!isUnavailable && isOnline && (
          <Text variant="small" color="muted">
            Наведите камеру на штрихкод или QR-код: товар попадёт в корзину.
          </Text>
        )}
        {!isOnline && <Notice tone="warning" message="Сканирование заработает, когда появится связь." />}
        {unanswered.length > 0 && (
          <Notice tone="danger" message={`Сервер не ответил. Не добавлено кодов: ${unanswered.length}`}>
            <Button variant="secondary" icon="retry" label="Повторить" disabled={!isOnline} onPress={retry} />
          </Notice>
        )}
        <Toggle label="Несколько товаров подряд" checked={isMulti} onChange={setMulti} />
        <TypedCode disabled={!isOnline} onCode={take} />
      </Stack>
      {counts.length > 0 && (
        <Section title={`Отсканировано: ${sum(counts.map(({ qty }) => qty))}`}>
          <List>
            {counts.map((count) => (
              <CountRow key={count.product.id} {...count} onChange={(by) => change(count.product, by)} />
            ))}
          </List>
        </Section>
      )}
    </Screen>
  );
}
