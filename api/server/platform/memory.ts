/**
 * A start or a large read makes V8 grow its heap by tens of megabytes, which a quiet server would then hold on to.
 * The inspector's kind of collection hands them back. Its session is inside the process, and opens no port.
 */
export async function releaseSpareMemory(): Promise<void> {
  if (!process.features.inspector) return;
  const { Session } = await import('node:inspector/promises');
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  // Once the inspector has finished giving its answer.
  setImmediate(() => session.disconnect());
}
