import { EVENT_ICONS, type ToneIcon } from '@/constants/icons';

/** One for each subject that the assistant covers. */
export const SUGGESTED_QUESTIONS: (ToneIcon & { topic: string; question: string })[] = [
  { ...EVENT_ICONS.vaccination, topic: 'Spring vaccines', question: 'Which vaccines are due in spring?' },
  {
    icon: 'horse-human',
    tone: 'primary',
    topic: 'Fitness plan',
    question: 'How do I get my horse fit after time off?',
  },
  { icon: 'barley', tone: 'warning', topic: 'Feed change', question: 'How do I change feed safely?' },
  { ...EVENT_ICONS.deworming, topic: 'Deworming', question: 'When should I deworm my horse?' },
  { icon: 'horseshoe', tone: 'teal', topic: 'Lameness', question: 'My horse is slightly lame. Can I ride?' },
];
