import type { FastifyServerOptions } from 'fastify';

/**
 * Addresses hold codes and feed secrets, and an error's message can quote a name or a title. So a
 * request is logged as its route's pattern, and an error as its kind, code and stack frames.
 */
export function discreetLogger(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      err(thrown) {
        const error: NodeJS.ErrnoException = thrown?.cause instanceof Error ? thrown.cause : thrown;
        const frames = error?.stack?.replace(error.message, '').match(/^ {4}at .*/gm) ?? [];
        return {
          type: error?.constructor?.name,
          message: error?.code ?? '',
          stack: frames.join('\n'),
        };
      },
    },
  };
}
