import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createEngine, type EngineApi } from '../../src/engine/createEngine';
import type { SchemaReadResult } from '../../src/engine/schemas/schemaLibrary';
import type { ValidationReport } from '../../src/engine/schemas/validationReport';
import {
  type DecodedDocument,
  decodeDocument,
  DecodeError,
} from '../../src/xml/encoding/decodeDocument';
import { encodeDocument } from '../../src/xml/encoding/encodeDocument';
import { applyTextChanges, type TextChange } from '../../src/xml/textChange';
import type { Answer, ConformanceCase } from './cases';

/** Takes one case through the engine, with the disk in place of the picker and the network. */
class CaseRunner {
  private readonly engine: EngineApi;
  private text = '';

  constructor(
    private readonly testCase: ConformanceCase,
    private readonly directory: string,
  ) {
    const host = {
      readSchema: (location: string) => Promise.resolve(this.readSchema(location)),
      reportProgress: () => undefined,
    };
    this.engine = createEngine(host, () => Promise.resolve());
  }

  async answerCase(): Promise<Answer> {
    const { id, file } = this.testCase;
    if (file === undefined) {
      const issues = (await this.runValidation()).issues.filter(
        issue => issue.fileName !== undefined,
      );
      return { id, issues, schemaValid: issues.every(({ severity }) => severity !== 'error') };
    }
    const bytes = readFileSync(resolve(this.directory, file));
    try {
      return await this.answerDocument(bytes, decodeDocument(bytes));
    } catch (error) {
      if (!(error instanceof DecodeError)) throw error;
      const { line, column, message } = error;
      const valid = this.usesSchemas ? false : undefined;
      return {
        id,
        issues: [{ severity: 'error', kind: 'wellformed', line, column, message }],
        wellFormed: false,
        valid,
      };
    }
  }

  private get usesSchemas(): boolean {
    return Boolean(this.testCase.schemas?.length || this.testCase.hints);
  }

  private async answerDocument(
    bytes: Uint8Array,
    { text, fileFormat }: DecodedDocument,
  ): Promise<Answer> {
    const { engine } = this;
    const { id, fix, save, xpath } = this.testCase;
    this.text = text;
    engine.loadDocument(text, fileFormat);
    if (fix) this.applyFirstFix(await this.runValidation());
    const report = await this.runValidation();
    const { counts } = engine.checkSyntax();
    const schemaIssues = report.issues.filter(({ fileName }) => fileName !== undefined);
    const answer: Answer = {
      id,
      issues: [...report.issues.filter(({ fileName }) => fileName === undefined), ...schemaIssues],
      wellFormed: report.verdict !== 'malformed',
      schemaValid: this.usesSchemas
        ? schemaIssues.every(({ severity }) => severity !== 'error')
        : undefined,
      valid: this.usesSchemas
        ? report.verdict === 'valid' || report.verdict === 'partlyChecked'
        : undefined,
      elements: counts?.elements,
      attributes: counts?.attributes,
      xpath: xpath === undefined ? undefined : this.evaluateXPath(xpath),
    };
    if (save === undefined) return answer;
    const outcome = save === 'formatted' ? engine.formatDocument(2) : null;
    if (outcome?.status === 'changed') this.applyChanges([outcome.change]);
    const saved = this.text === text ? bytes : encodeDocument(this.text, fileFormat);
    return { ...answer, saved: saved ? Buffer.from(saved).toString('base64') : undefined };
  }

  /** Undefined for a fault in the expression or the document. */
  private evaluateXPath(expression: string): string | undefined {
    let outcome = this.engine.searchXPath(expression);
    if (outcome.type === 'matches') outcome = this.engine.searchXPath(`string(${expression})`);
    return 'value' in outcome ? outcome.value : undefined;
  }

  private applyFirstFix({ issues }: ValidationReport): void {
    const error = issues.find(
      ({ severity, fileName }) => severity === 'error' && fileName === undefined,
    );
    const fix = error && this.engine.getFix(error, null, this.engine.listFixTitles(error, null)[0]);
    if (fix) this.applyChanges(fix.changes);
  }

  private applyChanges(changes: readonly TextChange[]): void {
    this.text = applyTextChanges(this.text, changes);
    this.engine.applyChanges(changes);
  }

  private async runValidation(): Promise<ValidationReport> {
    const { file = '', schemas = [], urls = {}, hints = false } = this.testCase;
    await this.engine.loadSchemas({
      entryLocations: schemas.map(path => this.getLocation(path)),
      pickedLocations: [],
      usesHints: hints,
      approvedUrls: Object.keys(urls),
      documentLocation: this.getLocation(file),
    });
    const report = await this.engine.runValidation(null);
    if (!report) throw new Error('runValidation was cancelled');
    return report;
  }

  private getLocation(path: string): string {
    return pathToFileURL(resolve(this.directory, path)).href;
  }

  private readSchema(location: string): SchemaReadResult {
    try {
      const path = resolve(
        this.directory,
        this.testCase.urls?.[location] ?? fileURLToPath(location),
      );
      return { location: this.getLocation(path), text: decodeDocument(readFileSync(path)).text };
    } catch (error) {
      return { message: error instanceof DecodeError ? error.message : null };
    }
  }
}

export function answerCase(testCase: ConformanceCase, directory: string): Promise<Answer> {
  return new CaseRunner(testCase, directory).answerCase();
}
