import type { ErrorEvent, Exception } from '@sentry/react-native';

// The engine words these itself. Any other error's message may hold whatever the buyer typed.
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];

// Even the engine quotes values: whatever looks like an address, a link, a number or Russian text goes.
const VALUES = /\S*(?:[@/]|\d{3}|[^\s!-~])\S*/g;

function bareException({ type = 'Error', value = '', mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.map(({ filename = '', function: name, lineno, colno }) => ({
    // A frame may name the page itself, whose address holds ids and search words.
    filename: /[\w.-]+\.(?:js|jsbundle|bundle)$/.exec(filename.replace(/[?#].*/, ''))?.[0],
    function: name,
    lineno,
    colno,
  }));
  return {
    type,
    value: ENGINE_ERRORS.includes(type) ? value.replace(VALUES, '…') : '',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}

/** A new event of the few fields that cannot name a person. Null for anything but an error. */
export function withoutPersonalData(event: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, level, platform, release, environment, exception } = event;
  if (!exception?.values?.length) return null;
  return {
    ...{ event_id, timestamp, level, platform, release, environment },
    type: undefined,
    exception: { values: exception.values.map(bareException) },
    sdk: { name: event.sdk?.name, version: event.sdk?.version, settings: { infer_ip: 'never' } },
  };
}
