import { mergeTags } from '@/lib/logs/tags';

describe('mergeTags', () => {
  it('splits typed text at commas and drops empty parts', () => {
    expect(mergeTags([], ' sore paw, ,bald patch,', [])).toEqual(['sore paw', 'bald patch']);
  });

  it.each(['not eating', ' NOT  EATING ', 'Not eating!'])('maps %p to the known tag', (text) => {
    expect(mergeTags([], text, ['notEating'])).toEqual(['notEating']);
  });

  it.each([
    ['Wont eat', 'notEating'],
    ['laboured breathing', 'laboredBreathing'],
    ['Heatstroke', 'heatstroke'],
  ])('maps the alias %p to %s', (text, expectedTag) => {
    expect(mergeTags([], text, [expectedTag])).toEqual([expectedTag]);
  });

  it('keeps text that only contains an alias', () => {
    expect(mergeTags([], 'no diarrhea', ['wateryDiarrhea'])).toEqual(['no diarrhea']);
  });

  it('does not repeat a tag that is both selected and typed', () => {
    expect(mergeTags(['Sore paw'], 'sore paw', [])).toEqual(['Sore paw']);
  });
});
