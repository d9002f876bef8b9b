import { type ReactNode, useState } from 'react';
import { Card, Chip, Icon, Inline, SelectSheet, Text } from '../Common';
import type { Question } from './questions';

const MAX_CHIP_COUNT = 7;

interface QuestionCardProps {
  question: Question;
  answer: string | undefined;
  onAnswer(value: string): unknown;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactNode {
  const { title, detail, options, isOpen } = question;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipOptions = options.filter(({ value }, index) => index < MAX_CHIP_COUNT || value === answer);
  return (
    <Card>
      <Inline>
        <Icon name={isOpen ? 'help-circle' : 'check-circle'} color={isOpen ? 'warning' : 'success'} />
        <Text role="heading" weight="semibold" grow>
          {title}
        </Text>
      </Inline>
      {detail ? (
        <Text size={14} color="textMuted">
          {detail}
        </Text>
      ) : null}
      <Inline wrap style={{ rowGap: 0 }}>
        {chipOptions.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
        {options.length > MAX_CHIP_COUNT && (
          <Chip label="Other" trailingIcon="menu-down" onPress={() => setIsSheetOpen(true)} />
        )}
      </Inline>
      {isSheetOpen && (
        <SelectSheet
          title={title}
          options={options}
          value={answer}
          onSelect={(value) => value && onAnswer(value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
