const RUNS = [
  '01234567890123456789',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
  '1q2w3e4r5t6y',
];
const FIRST_GUESSES =
  /^(p[a@]ssw[o0]rd|qwerty|letmein|welcome|iloveyou|admin|changeme|sunshine|football|baseball|jesus(christ|saves)?|church|blessed|youth(group|ministry|pastor)?|john3:?16)[\d!]{0,4}$/;

/**
 * Whether a password is among the few that an attacker would spend the allowed tries on. Rules about
 * digits and capitals are left out on purpose: they push people towards exactly these.
 */
export function isEasilyGuessed(password: string): boolean {
  const typed = password.toLowerCase();
  const backwards = [...typed].reverse().join('');
  return (
    FIRST_GUESSES.test(typed) ||
    /^(.{1,4})\1+$/su.test(typed) ||
    RUNS.some((run) => run.includes(typed) || run.includes(backwards))
  );
}
