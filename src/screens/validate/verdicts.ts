import type { Verdict } from '../../engine/schemas/validationReport';
import type { Tone } from '../../ui/tones';

export const VERDICTS: Record<Verdict, { label: string; tone: Tone }> = {
  malformed: { label: 'Not well-formed', tone: 'error' },
  wellFormed: { label: 'Well-formed', tone: 'success' },
  invalid: { label: 'Not valid', tone: 'error' },
  schemaFailed: { label: 'Schema problem', tone: 'error' },
  partlyChecked: { label: 'Partly checked', tone: 'warning' },
  valid: { label: 'Valid', tone: 'success' },
};
