import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const SPOOL_DIRECTORY = '/var/spool/hylafax';

/** Returns the paths in each of `directoryNames`, without HylaFAX's sequence counters. */
export function listSpoolFiles(...directoryNames) {
  return directoryNames.flatMap((directoryName) =>
    readdirSync(join(SPOOL_DIRECTORY, directoryName))
      .filter((fileName) => fileName !== 'seqf')
      .map((fileName) => join(SPOOL_DIRECTORY, directoryName, fileName)),
  );
}

export function setReceiverAnswering(isAnswering) {
  const modemId = readdirSync(join(SPOOL_DIRECTORY, 'status')).find((id) =>
    id.endsWith('receiver'),
  );
  execFileSync('faxconfig', ['-m', modemId, 'RingsBeforeAnswer', isAnswering ? '1' : '0']);
}
