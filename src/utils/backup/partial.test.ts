import { createSieve } from './partial';

test('a record outlives an optional link that is lost or another dog’s, and a dependent one doesn’t', () => {
  const sieveFor = createSieve();
  sieveFor('parents', {})({ id: 'p', dogId: 'a' });
  const whenLost = { parentId: null, answers: null };
  const optional = sieveFor('doses', { links: { parentId: { to: 'parents', whenLost } } });
  const dependent = sieveFor('papers', { links: { parentId: { to: 'parents' } } });

  const linked = { id: '1', dogId: 'a', parentId: 'p', answers: 'x' };
  expect([optional(linked), dependent(linked)]).toEqual([linked, linked]);
  for (const orphan of [
    { ...linked, id: '2', parentId: 'gone' },
    { ...linked, id: '3', dogId: 'b' },
  ]) {
    expect([optional(orphan), dependent(orphan)]).toEqual([{ ...orphan, ...whenLost }, null]);
  }
});
