export type SheddingClass = 'Low' | 'Moderate' | 'High';

/** The AAEP's thresholds for adult horses. */
export function getSheddingClass(eggsPerGram: number): SheddingClass {
  if (eggsPerGram < 200) return 'Low';
  return eggsPerGram <= 500 ? 'Moderate' : 'High';
}
