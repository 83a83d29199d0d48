import { files } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import fc from 'fast-check';

import { exportFileName } from '../fileName';
import { removeTemporaryExports, shareExport, writeExport } from '../temporaryExports';

beforeEach(() => files.clear());

test.each([
  ['drag Dad’s "GT" 🏁', 'drag-dad-s-gt.csv'],
  ['drag ../../etc/passwd', 'drag-etc-passwd.csv'],
  ['drag =SUM(A1)\\x', 'drag-sum-a1-x.csv'],
  ['lap Škoda 赤い車', 'lap-škoda-赤い車.csv'],
  ['lap 🏎️🏎️', 'lap.csv'],
])('%s is saved as %s', (title, fileName) => {
  expect(exportFileName(title, 'csv')).toBe(fileName);
});

test('no name makes a path, a hidden file or a name too long for a file system', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const fileName = exportFileName(`drag ${name}`, 'png');
      expect(fileName).toMatch(/^drag[^./\\:*?"<>|%#\s]*\.png$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

test('an export is shared with its type, and replaces the one before', async () => {
  await writeExport('first', 'gif', [new Uint8Array([1])]);
  await shareExport(await writeExport('second', 'csv', ['a,', 'é']));

  expect([...files.keys()]).toEqual(['file:///cache/exports/second.csv']);
  expect(String([...files.values()][0])).toBe('a,é');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/exports/second.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('each part is written before the next is made, and a failure leaves no half file', async () => {
  const written = [];
  function* parts() {
    yield 'a,b';
    written.push(...[...files.values()].map(String));
    throw new Error('No space left on device');
  }

  await expect(writeExport('drive', 'csv', parts())).rejects.toThrow('Free some space');
  expect(written).toEqual(['a,b']);
  expect(files.size).toBe(0);
});

test('clean-up removes the exports and nothing else, and can run with none', async () => {
  files.set('file:///cache/other', Buffer.from(''));
  await writeExport('drive', 'csv', ['a,b']);
  await removeTemporaryExports();
  await removeTemporaryExports();

  expect([...files.keys()]).toEqual(['file:///cache/other']);
});
