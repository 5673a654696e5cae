import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDrawingHeight } from '../../components/illustrations/useDrawingHeight';
import { Stack } from '../../components/Stack';
import { getAnswerId, getFieldText, resolveAnswers } from '../../domain/wizard/field';
import { getPageTitle } from '../../i18n/settingText';
import type { OpenModel } from '../../state/openModel';
import { renameModel } from '../../state/phone/savedModels';
import { useAppState } from '../../state/useAppState';
import { completeQuestion, setAnswer } from '../../state/wizard/wizardActions';
import { FieldControl } from './FieldControl';
import { FormDetails } from './FormDetails';
import { getFormDrawing } from './formDrawings';
import { QuestionFrame } from './QuestionFrame';
import { useWizard, type QuestionProps } from './useWizard';

export function FormQuestion({ question, context }: QuestionProps) {
  const { t } = useTranslation();
  const app = useAppState();
  const { startAction, isDisabled } = useWizard();
  const navigation = useNavigation();
  const drawingHeight = useDrawingHeight();
  const fields = question.listFields?.(context) ?? [];
  const answers = resolveAnswers(fields, context.answers);
  const answeredContext = { ...context, answers: answers ?? context.answers };
  const problemId = answers && question.findProblem?.(answeredContext);
  const portsAction = {
    label: getPageTitle('ports'),
    onPress: () => navigation.navigate('SettingsPage', { pageId: 'ports' }),
  };

  async function submitAnswers(openModel: OpenModel) {
    await completeQuestion(openModel);
    const { name } = openModel.valuesStore.getState().values;
    const isRenamed = typeof name === 'string' && name !== context.values.name;
    if (isRenamed) await renameModel(app, openModel.model.id, name);
  }

  return (
    <QuestionFrame
      question={question}
      context={context}
      isDone={answers !== null && !problemId}
      drawing={getFormDrawing({ question, context: answeredContext }, drawingHeight)}
      footer={
        problemId && (
          <Banner
            tone="warning"
            message={t(`wizard.problems.${problemId}`)}
            action={problemId === 'noFreePort' ? portsAction : undefined}
          />
        )
      }
      onNext={() => startAction(submitAnswers)}
    >
      <FormDetails question={question} context={answeredContext} />
      <Stack gap={fields.every(({ kind }) => kind === 'confirmation') ? 'sm' : 'md'}>
        {fields.map((field) => (
          <FieldControl
            key={getAnswerId(field)}
            field={field}
            context={context}
            value={getFieldText(field, context.answers)}
            isDisabled={isDisabled}
            onChange={(text) => startAction((model) => setAnswer(model, getAnswerId(field), text))}
          />
        ))}
      </Stack>
    </QuestionFrame>
  );
}
