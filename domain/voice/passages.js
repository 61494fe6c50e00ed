/** The reading passages by language. The reading rate is computed from `syllableCount`. */
export const READING_PASSAGES = {
  ko: {
    syllableCount: 80,
    sentences: [
      '어제는 손주와 함께 바닷가에 다녀왔습니다.',
      '기차를 타고 가면서 삶은 달걀을 나누어 먹었습니다.',
      '파도 소리를 들으며 모래 위를 천천히 걸었습니다.',
      '돌아오는 길에는 붉은 노을이 참 곱게 물들었습니다.',
    ],
  },
  en: {
    syllableCount: 79,
    sentences: [
      'Yesterday I took my grandson to the sea.',
      'We shared boiled eggs on the train and watched the green fields go by.',
      'After lunch we walked slowly along the sand and listened to the waves.',
      'He filled his pockets with little white shells for his sister.',
      'On the way home, the evening sky turned a lovely red, and he fell asleep against my shoulder.',
    ],
  },
};
