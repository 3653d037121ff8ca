import type { Issue } from '../../src/xml/diagnostic';

// docs/development.md describes these fields.

export interface Answer {
  readonly id: string;
  readonly issues: Pick<Issue, 'severity' | 'line' | 'column' | 'message' | 'kind' | 'fileName'>[];
  readonly wellFormed?: boolean;
  readonly schemaValid?: boolean;
  readonly valid?: boolean;
  readonly elements?: number;
  readonly attributes?: number;
  readonly saved?: string;
  readonly xpath?: string;
}

export interface ConformanceCase {
  readonly id: string;
  readonly set: string;
  readonly file?: string;
  readonly schemas?: string[];
  readonly urls?: Record<string, string>;
  readonly hints?: boolean;
  readonly fix?: boolean;
  readonly save?: 'as-is' | 'formatted';
  readonly xpath?: string;
  readonly expect?: Partial<Answer> & { readonly lines?: number[]; readonly mentions?: string };
}

export function isExpectedAnswer({ expect = {} }: ConformanceCase, answer: Answer): boolean {
  const { lines, mentions, ...values } = expect;
  const firstError = answer.issues.find(({ severity }) => severity === 'error');
  if (lines && !lines.some(line => line === firstError?.line)) return false;
  if (mentions !== undefined && !firstError?.message.includes(mentions)) return false;
  return Object.entries(values).every(([key, value]) => answer[key as keyof Answer] === value);
}
