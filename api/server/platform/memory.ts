/**
 * Starting up makes V8 grow its heap by some 25 MB, which a quiet server would then hold on to. Only the inspector's
 * kind of collection hands that back. The session is inside the process, and opens no port.
 */
export async function releaseSpareMemory(): Promise<void> {
  if (!process.features.inspector) return;
  const { Session } = await import('node:inspector/promises');
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  // Node hangs when a session is closed from within its own answer.
  setImmediate(() => session.disconnect());
}
