import { formatNumber } from '@throughline/domain/format';
import type { ImportEntityName } from '@throughline/domain/imports';
import type { ReactNode } from 'react';
import { Button, Card, Icon, Inline, Stat, Text } from '../Common';
import { ColumnMapping } from './ColumnMapping';
import { ExpandableSection } from './ExpandableSection';
import { InitiativePreviewRow, ProblemRow, TaskPreviewRow } from './PreviewRows';
import { QuestionCard } from './QuestionCard';
import { hasQuestion, listQuestions } from './questions';
import type { ImportFlow, ImportPreview } from './useImport';

interface PreviewContentProps {
  entityName: ImportEntityName;
  preview: ImportPreview;
  flow: ImportFlow;
}

export function PreviewContent({ entityName, preview, flow }: PreviewContentProps): ReactNode {
  const { file, answers, result } = preview;
  const PreviewRow = entityName === 'task' ? TaskPreviewRow : InitiativePreviewRow;
  return (
    <>
      <Card style={{ paddingTop: 4, paddingRight: 4, gap: 4 }}>
        <Inline>
          <Icon name="file-table-outline" color="primary" />
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle" grow>
            {file.name}
          </Text>
          <Button
            variant="text"
            isCompact
            label="Change file"
            isDisabled={flow.isUploading}
            onPress={flow.selectFile}
          />
        </Inline>
        <Inline>
          <Stat value={formatNumber(result.new_count)} label="ready" />
          <Stat value={formatNumber(result.skipped_count)} label="already here" />
          <Stat
            value={formatNumber(result.error_count)}
            label="to resolve"
            color={result.error_count > 0 ? 'error' : 'text'}
          />
        </Inline>
      </Card>
      {listQuestions(preview).map((question) => (
        <QuestionCard
          key={question.name}
          question={question}
          answer={answers[question.name]}
          onAnswer={(value) => flow.updateAnswers({ [question.name]: value })}
        />
      ))}
      <ExpandableSection
        title="Problems"
        titleColor="error"
        items={result.errors.filter((problem) => !hasQuestion(problem))}
        renderItem={(problem, index) => <ProblemRow key={index} problem={problem} color="error" />}
      />
      <ExpandableSection
        title="Warnings"
        items={result.warnings}
        totalCount={result.warning_count}
        renderItem={(problem, index) => <ProblemRow key={index} problem={problem} color="warning" />}
      />
      <ExpandableSection
        title="Preview"
        items={result.preview_rows}
        totalCount={result.new_count + result.skipped_count}
        renderItem={(row) => <PreviewRow key={row.row_number} row={row} />}
      />
      <ColumnMapping
        columns={result.columns}
        fields={result.fields}
        onChange={(mapping) => flow.updateAnswers({ column_mapping: mapping })}
      />
    </>
  );
}
