import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { JSONReport } from '@playwright/test/reporter';
import type { JsonTestResults } from 'vitest/node';

interface Tally {
  passed: number;
  failed: number;
}

const suites = {
  usual: { vitestConfig: 'vitest.config.ts', browserProject: 'journeys' },
  services: { vitestConfig: 'test/services/vitest.config.ts', browserProject: 'services' },
};
const suite = process.argv[2] === 'services' ? suites.services : suites.usual;

const folder = mkdtempSync(path.join(tmpdir(), 'meanwhile-reports-'));
const reportFile = path.join(folder, 'report.json');
process.on('exit', () => rmSync(folder, { recursive: true }));

function run<Report>(command: string, args: string[], count: (report: Report) => Tally): Tally {
  rmSync(reportFile, { force: true });
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile };
  const { status, error } = spawnSync(command, args, { stdio: 'inherit', env });
  if (error) console.error(error.message);
  if (!existsSync(reportFile)) return { passed: 0, failed: 1 };

  const { passed, failed } = count(JSON.parse(readFileSync(reportFile, 'utf8')));
  // A runner can also fail outside any test, as when a file does not load.
  return { passed, failed: status === 0 ? failed : Math.max(failed, 1) };
}

const inNode = run<JsonTestResults>(
  'vitest',
  [
    'run',
    `--config=${suite.vitestConfig}`,
    '--reporter=default',
    '--reporter=json',
    `--outputFile.json=${reportFile}`,
  ],
  (report) => ({ passed: report.numPassedTests, failed: report.numFailedTests }),
);
const inBrowser = run<JSONReport>(
  'playwright',
  ['test', `--project=${suite.browserProject}`, '--reporter=list,json'],
  ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
);

const failed = inNode.failed + inBrowser.failed;
console.log(`\n${inNode.passed + inBrowser.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
