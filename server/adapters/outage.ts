import type { Service } from '#domain/api/errors';

/** An outside service gave no usable answer. */
export class Outage extends Error {
  constructor(
    readonly service: Service,
    cause: unknown,
  ) {
    super(`${service} is out of reach: ${cause instanceof Error ? cause.message : cause}`, { cause });
  }
}
