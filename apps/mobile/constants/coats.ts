import type { Gradient } from './colors';

/** Words in a coat color, and the gradient that stands in for a photo. The first match wins. */
const COAT_GRADIENTS: [RegExp, Gradient][] = [
  [/gr[ae]y|white|grull|blue/i, ['#8794a3', '#2f3742']],
  [/palomino|buckskin|dun|cremello|cream/i, ['#c99a4b', '#59390f']],
  [/chestnut|sorrel|red|strawberry/i, ['#c97c40', '#52230e']],
  [/bay|brown|skewbald|pinto|paint/i, ['#985c33', '#2f180c']],
  [/black|piebald/i, ['#4b5260', '#12151b']],
  [/roan|appaloosa/i, ['#9a7b78', '#3b2a2c']],
];
const UNKNOWN_COAT_GRADIENT: Gradient = ['#5583ad', '#1c3853'];

export function getCoatGradient(color: string | null): Gradient {
  return COAT_GRADIENTS.find(([pattern]) => pattern.test(color ?? ''))?.[1] ?? UNKNOWN_COAT_GRADIENT;
}
