type Pounds = readonly [min: number, max: number];

type Breed = { id: string; name: string; male: Pounds; female: Pounds };

export const MIXED_BREED = 'Mixed/Other';

/** Adult breed-standard weights. docs/breeds.md gives the source of each row. */
// prettier-ignore
export const BREEDS: readonly Breed[] = [
  { id: 'australian-shepherd', name: 'Australian Shepherd', male: [50, 65], female: [40, 55] },
  { id: 'beagle', name: 'Beagle', male: [15, 30], female: [15, 30] },
  { id: 'belgian-malinois', name: 'Belgian Malinois', male: [60, 80], female: [40, 60] },
  { id: 'bernese-mountain-dog', name: 'Bernese Mountain Dog', male: [80, 115], female: [70, 95] },
  { id: 'border-collie', name: 'Border Collie', male: [30, 55], female: [30, 55] },
  { id: 'boston-terrier', name: 'Boston Terrier', male: [12, 25], female: [12, 25] },
  { id: 'boxer', name: 'Boxer', male: [65, 80], female: [50, 65] },
  { id: 'brittany', name: 'Brittany', male: [30, 40], female: [30, 40] },
  { id: 'bulldog', name: 'Bulldog', male: [45, 55], female: [35, 50] },
  { id: 'cane-corso', name: 'Cane Corso', male: [99, 110], female: [88, 99] },
  { id: 'cavalier-king-charles-spaniel', name: 'Cavalier King Charles Spaniel', male: [13, 18], female: [13, 18] },
  { id: 'chihuahua', name: 'Chihuahua', male: [2, 6], female: [2, 6] },
  { id: 'cocker-spaniel', name: 'Cocker Spaniel (American)', male: [25, 30], female: [20, 25] },
  { id: 'dachshund-miniature', name: 'Dachshund (Miniature)', male: [9, 11], female: [9, 11] },
  { id: 'dachshund-standard', name: 'Dachshund (Standard)', male: [16, 32], female: [16, 32] },
  { id: 'doberman-pinscher', name: 'Doberman Pinscher', male: [75, 100], female: [60, 90] },
  { id: 'french-bulldog', name: 'French Bulldog', male: [20, 28], female: [18, 28] },
  { id: 'german-shepherd-dog', name: 'German Shepherd Dog', male: [65, 90], female: [50, 70] },
  { id: 'german-shorthaired-pointer', name: 'German Shorthaired Pointer', male: [55, 70], female: [45, 60] },
  { id: 'golden-retriever', name: 'Golden Retriever', male: [65, 75], female: [55, 65] },
  { id: 'great-dane', name: 'Great Dane', male: [140, 175], female: [110, 140] },
  { id: 'havanese', name: 'Havanese', male: [7, 13], female: [7, 13] },
  { id: 'labrador-retriever', name: 'Labrador Retriever', male: [65, 80], female: [55, 70] },
  { id: 'miniature-american-shepherd', name: 'Miniature American Shepherd', male: [20, 40], female: [20, 40] },
  { id: 'miniature-schnauzer', name: 'Miniature Schnauzer', male: [11, 20], female: [11, 20] },
  { id: 'pembroke-welsh-corgi', name: 'Pembroke Welsh Corgi', male: [22, 30], female: [22, 28] },
  { id: 'pomeranian', name: 'Pomeranian', male: [3, 7], female: [3, 7] },
  { id: 'poodle-miniature', name: 'Poodle (Miniature)', male: [10, 15], female: [10, 15] },
  { id: 'poodle-standard', name: 'Poodle (Standard)', male: [60, 70], female: [40, 50] },
  { id: 'poodle-toy', name: 'Poodle (Toy)', male: [4, 6], female: [4, 6] },
  { id: 'rottweiler', name: 'Rottweiler', male: [95, 135], female: [80, 100] },
  { id: 'shetland-sheepdog', name: 'Shetland Sheepdog', male: [15, 25], female: [15, 25] },
  { id: 'shih-tzu', name: 'Shih Tzu', male: [9, 16], female: [9, 16] },
  { id: 'siberian-husky', name: 'Siberian Husky', male: [45, 60], female: [35, 50] },
  { id: 'yorkshire-terrier', name: 'Yorkshire Terrier', male: [4, 7], female: [4, 7] },
];
