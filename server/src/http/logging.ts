import { type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';

/** Replaces the Fastify log lines whose message contains the request URL. */
export class RedactingLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override replyAlreadySent(err: Error, req: FastifyRequest): void {
    req.log.warn({ req, err }, 'Reply was already sent');
  }

  override headersAlreadySent(err: Error, req: FastifyRequest): void {
    req.log.warn({ req, err }, 'Headers were already sent');
  }
}

/**
 * URLs contain join codes and feed secrets, and an error's message can quote a name or a title. So
 * a request is logged as its route pattern, and an error as its class, code and stack frames.
 */
export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    hooks: {
      // Without a message argument, pino would use the error's own message.
      logMethod(args, writeLine) {
        const [firstArgument, message] = args;
        if (typeof firstArgument === 'string' || message) writeLine.apply(this, args);
        else writeLine.call(this, firstArgument, 'Error');
      },
    },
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
