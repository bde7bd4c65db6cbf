import type { Page } from '@playwright/test';

/** Returns a list that grows by the JSON body of each later POST to a matching URL. */
export function recordPostBodies(page: Page, urlPattern: RegExp): unknown[] {
  const bodies: unknown[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && urlPattern.test(request.url())) {
      bodies.push(request.postDataJSON());
    }
  });
  return bodies;
}
