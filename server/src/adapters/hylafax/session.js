import { Readable } from 'node:stream';
import { Client } from 'basic-ftp';
import { findFaxId } from './faxId.js';

const TIMEOUT_MS = 15_000;

const JOB_PARAMETERS = {
  // One call per job: the delivery module schedules the retries.
  MAXDIALS: 1,
  MAXTRIES: 1,
  // A job that no modem has taken after 3 hours (DDHHMM) fails.
  LASTTIME: '000300',
  // Fine resolution on A4.
  VRES: 196,
  PAGEWIDTH: 209,
  PAGELENGTH: 296,
  PAGECHOP: 'none',
  NOTIFY: 'none',
};

function parseJobLine(line) {
  const [jobNumber, state, owner, tag, reason] = line.split('|');
  return { jobNumber, isDelivered: state === 'D', owner, faxId: findFaxId(tag), reason };
}

/** Another server process, or the scheduler, can finish or remove a job first. */
function ignoreCompletedJob(error) {
  if (!/No such file|already done/.test(error.message)) throw error;
}

function createSession(client, user) {
  async function listJobs(queueName) {
    await client.send('JOBFMT "%j|%a|%o|%J|%s"');
    const jobs = (await client.list(queueName)).map(parseJobLine);
    return jobs.filter(({ owner, faxId }) => owner === user && faxId);
  }

  /** Returns the paths of our uploads, documents and page images. */
  async function listDocuments() {
    await client.send('FILEFMT "%f"');
    const paths = [];
    for (const directory of ['tmp', 'docq']) {
      const fileNames = (await client.list(directory)).filter(findFaxId);
      paths.push(...fileNames.map((fileName) => `${directory}/${fileName}`));
    }
    return paths;
  }

  async function submitJob({ faxId, faxNumber, pdf }) {
    // HylaFAX links the upload into docq, where its own documents are named doc*.
    const uploadPath = `/tmp/doc-${faxId}.pdf`;
    await client.uploadFrom(Readable.from([pdf]), uploadPath);
    await client.send('JNEW');
    const parameters = {
      ...JOB_PARAMETERS,
      DIALSTRING: `"${faxNumber}"`,
      JOBINFO: `"${faxId}"`,
      DOCUMENT: uploadPath,
    };
    for (const [name, value] of Object.entries(parameters)) {
      await client.send(`JPARM ${name} ${value}`);
    }
    await client.send('JSUBM');
  }

  return {
    submitJob,
    listActiveJobs: () => listJobs('sendq'),
    listFinishedJobs: () => listJobs('doneq'),
    killJob: ({ jobNumber }) => client.send(`JKILL ${jobNumber}`).catch(ignoreCompletedJob),
    deleteJob: ({ jobNumber }) => client.send(`JDELE ${jobNumber}`).catch(ignoreCompletedJob),
    listDocuments,
    deleteDocument: (path) => client.send(`DELE ${path}`).catch(ignoreCompletedJob),
  };
}

/** Calls `callback(session)` on a new connection to hfaxd, whose protocol extends FTP. */
export async function runSession({ host, port, user, password }, callback) {
  const client = new Client(TIMEOUT_MS);
  client.availableListCommands = ['LIST'];
  client.parseList = (text) => text.split(/\r?\n/).filter(Boolean);
  try {
    await client.connect(host, port);
    await client.login(user, password);
    // Only an administrator can delete a document and its page images from the spool.
    await client.send(`ADMIN ${password}`);
    await client.send('TYPE I');
    return await callback(createSession(client, user));
  } finally {
    client.close();
  }
}
