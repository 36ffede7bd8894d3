/** The time that rules see. Only the demo and tests ever move it. */
export interface Clock {
  now(): Date;
}
