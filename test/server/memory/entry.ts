import { createLocalPushGateway } from '../../../dev/localPush';
import { runProgram } from '../../../server/src/program';
import { startMemoryServer } from './server';

// The child process of `forkMemoryServer`.
runProgram(async () => {
  process.on('disconnect', () => process.exit());
  const push = createLocalPushGateway();
  push.onSend((send) => void process.send!({ send }));
  process.send!({ url: (await startMemoryServer({ push })).url });
});
