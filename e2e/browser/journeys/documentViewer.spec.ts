import { createPasswordProtectedPdf, createSpecimenPdf } from '@qafila/dev/specimens/createSpecimenPdf';
import { TRUNCATED_PDF } from '@qafila/dev/testing/documentFixtures';

import { openSharedFile } from '../support/openSharedFile';
import { expect, test } from '../support/test';

test('renders every page of a PDF without a network request from the viewer page', async ({ phone, server }) => {
  const headings = ['First page', 'Second page', 'Third page', 'Fourth page', 'Fifth page'];
  const viewerRequestUrls = [];
  phone.page.on('request', (request) => request.frame().parentFrame() && viewerRequestUrls.push(request.url()));

  await openSharedFile(phone, server, await createSpecimenPdf(headings.map((heading) => ({ heading, rows: {} }))));

  await phone.waitForText('5 pages · Pinch to zoom');
  for (const [index, heading] of headings.entries()) {
    const pdfPage = phone.page.frameLocator('iframe').locator('section').nth(index);
    await pdfPage.scrollIntoViewIfNeeded();
    await expect(pdfPage.locator('canvas')).toContainText(heading);
  }
  expect(viewerRequestUrls).toEqual([]);
});

test('says that a damaged PDF cannot be opened', async ({ phone, server }) => {
  await openSharedFile(phone, server, TRUNCATED_PDF);

  await expect(phone.getText('This file is damaged')).toBeVisible();
});

test('says that a PDF has a password', async ({ phone, server }) => {
  await openSharedFile(phone, server, await createPasswordProtectedPdf());

  await expect(phone.getText('This file has a password')).toBeVisible();
});
