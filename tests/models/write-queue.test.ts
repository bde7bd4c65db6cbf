import { assignBaseVersion } from '@/models/write-queue';

import { buildActDraft } from '../support/store';

const WAITING_ENTRIES = [{ draft: buildActDraft({ action: 'postpone', version: 1 }) }];

test('a write that builds on a waiting one shares its base version', () => {
  const draft = assignBaseVersion(buildActDraft({ version: 2 }), WAITING_ENTRIES);

  expect(draft.body.version).toBe(1);
});

test('a write on a version that was downloaded since keeps that version', () => {
  const draft = assignBaseVersion(buildActDraft({ version: 3 }), WAITING_ENTRIES);

  expect(draft.body.version).toBe(3);
});
