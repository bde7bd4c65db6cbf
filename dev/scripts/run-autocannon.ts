/** For server/benchmark: reads autocannon's options from stdin and prints its result. */
import { json } from 'node:stream/consumers';

import autocannon from 'autocannon';

type Options = autocannon.Options & { requests: autocannon.Request[] };

// A run ends on the first sample after its duration, or after its last request.
const SAMPLE_INTERVAL_MS = 50;

async function runAutocannon(): Promise<void> {
  const { requests, ...options } = (await json(process.stdin)) as Options;
  // The connections share one index, because each would otherwise send the whole list.
  let index = 0;
  const setupRequest = (defaults: autocannon.Request) => ({
    ...defaults,
    ...requests[index++ % requests.length],
  });
  const sampling = { sampleInt: SAMPLE_INTERVAL_MS };
  const result = await autocannon({ ...options, ...sampling, requests: [{ setupRequest }] });
  console.log(JSON.stringify(result));
}

void runAutocannon();
