import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ChoiceList, ReadAloudButton, Screen } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useQuestionSteps } from './useQuestionSteps';

function buildSpokenText({ text, hint, options }) {
  const optionTexts = options.flatMap(({ label, description }) => [label, description]);
  return [text, hint, ...optionTexts].filter(Boolean).join('\n');
}

/**
 * Asks `questions` (`{ id, text, hint, options }`), one per screen.
 * `renderQuestion(question)` returns the content above the options, and `children` go below them.
 */
export function QuestionFlow({ title, renderQuestion, children, ...stepProps }) {
  const { questions, answers } = stepProps;
  const { questionIndex, selectAnswer } = useQuestionSteps(stepProps);
  const question = questions[questionIndex];
  useAnnouncement(question.text);

  return (
    <Screen
      title={title}
      headerAction={<ReadAloudButton text={buildSpokenText(question)} />}
      progress={{ current: questionIndex + 1, total: questions.length }}
    >
      <Animated.View key={question.id} entering={FadeIn.duration(200)}>
        {renderQuestion(question)}
      </Animated.View>
      <View className="grow justify-end">
        <ChoiceList
          accessibilityLabel={question.text}
          options={question.options}
          value={answers[question.id]}
          onChange={selectAnswer}
        />
      </View>
      {children}
    </Screen>
  );
}
