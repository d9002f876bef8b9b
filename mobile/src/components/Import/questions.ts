import { joinDetails } from '@throughline/domain/format';
import type { ImportProblem } from '@throughline/domain/imports';
import type { Option } from '../../utils/options';
import type { ImportPreview } from './useImport';

/** The encodings in which Excel saves CSV, by the region of the computer. */
const ENCODING_OPTIONS: Option[] = [
  { value: 'windows-1252', label: 'Western European' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'macintosh', label: 'Mac' },
  { value: 'windows-1256', label: 'Arabic' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-874', label: 'Thai' },
  { value: 'windows-1258', label: 'Vietnamese' },
  { value: 'shift_jis', label: 'Japanese' },
  { value: 'euc-kr', label: 'Korean' },
  { value: 'gbk', label: 'Simplified Chinese' },
  { value: 'big5', label: 'Traditional Chinese' },
  { value: 'utf-8', label: 'Unicode (UTF-8)' },
  { value: 'utf-16le', label: 'Unicode (UTF-16)' },
];

/** The errors that an answer resolves, with no change to the file. */
const QUESTION_CODES = {
  encoding: 'invalid_encoding',
  date_order: 'ambiguous_date_order',
  decimal_separator: 'ambiguous_decimal_separator',
} as const;

export interface Question {
  name: keyof typeof QUESTION_CODES;
  title: string;
  detail: string;
  options: Option[];
  isOpen: boolean;
}

export function hasQuestion({ code }: ImportProblem): boolean {
  return Object.values<string>(QUESTION_CODES).includes(code);
}

export function describeLocation({ row_number: rowNumber, column_name: columnName }: ImportProblem): string {
  return joinDetails([`Row ${rowNumber}`, columnName]);
}

/** Lists the open questions, and the answered ones so that an answer can be changed. */
export function listQuestions({ result, answers }: ImportPreview): Question[] {
  const questions: Omit<Question, 'isOpen'>[] = [
    {
      name: 'encoding',
      title: 'Which alphabet is the file in?',
      detail: result.encoding_sample ? `Check that this reads correctly: “${result.encoding_sample}”` : '',
      options: ENCODING_OPTIONS,
    },
    {
      name: 'date_order',
      title: 'Day or month first?',
      detail: '',
      options: [
        { value: 'dmy', label: 'Day first (31/12)' },
        { value: 'mdy', label: 'Month first (12/31)' },
      ],
    },
    {
      name: 'decimal_separator',
      title: 'How is one thousand written?',
      detail: '',
      options: [
        { value: '.', label: '1,000 (comma)' },
        { value: ',', label: '1.000 (point)' },
      ],
    },
  ];
  return questions.flatMap((question) => {
    const problem = result.errors.find(({ code }) => code === QUESTION_CODES[question.name]);
    if (problem)
      return { ...question, isOpen: true, detail: `${describeLocation(problem)}: ${problem.message}` };
    return answers[question.name] ? { ...question, isOpen: false } : [];
  });
}
