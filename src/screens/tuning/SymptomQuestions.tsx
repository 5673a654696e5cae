import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { BankSelector } from '../../components/settings/BankSelector';
import { QUESTIONS, type AnswerId } from '../../domain/tuning/questions';
import { SYMPTOMS } from '../../domain/tuning/symptoms';
import type { SymptomReport } from '../../domain/tuning/tuningTrial';
import { useActiveBank, useOpenModel } from '../../state/useWorkspace';

interface SymptomQuestionsProps {
  readonly report: SymptomReport;
  readonly isDisabled: boolean;
  readonly onChange: (report: SymptomReport) => void;
}

export function SymptomQuestions({ report, isDisabled, onChange }: SymptomQuestionsProps) {
  const { t } = useTranslation();
  const { bankCounts } = useOpenModel().model;
  const activeBank = useActiveBank('pid');

  return (
    <>
      {SYMPTOMS[report.symptomId].questionIds.map((questionId) => (
        <Section key={questionId} title={t(`tuning.questions.${questionId}`)}>
          <SegmentedControl<AnswerId>
            label={t(`tuning.questions.${questionId}`)}
            options={QUESTIONS[questionId].map((value) => ({
              value,
              label: t(`tuning.answers.${value}`),
            }))}
            value={report.answers[questionId] ?? null}
            isDisabled={isDisabled}
            onChange={(answer) =>
              onChange({ ...report, answers: { ...report.answers, [questionId]: answer } })
            }
          />
        </Section>
      ))}
      <Section title={t('tuning.bankQuestion')}>
        <BankSelector
          label={t('tuning.bankQuestion')}
          bankCount={bankCounts.pid}
          selectedBank={report.bank}
          activeBank={activeBank}
          isDisabled={isDisabled}
          onChange={(bank) => onChange({ ...report, bank })}
        />
      </Section>
    </>
  );
}
