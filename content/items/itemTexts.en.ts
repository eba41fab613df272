import type { ItemText } from './ItemDefinition';
import type { ItemId } from './catalog';

export const EN_ITEM_TEXTS: Record<ItemId, ItemText> = {
  'sanitary-pads': {
    title: 'Sanitary pads',
    guide: 'Your usual kind, day and night',
    reason:
      'Pads run short in shelters, and the ones handed out may not suit you. With enough of your own, you never have to wear one too long.',
    keywords: 'period napkin tampon',
  },
  'portable-toilets': {
    title: 'Portable toilets',
    guide: '5 a day per person',
    reason:
      'Toilets stop flushing when the water does. Holding on, or drinking less to avoid going, can make you ill.',
  },
  'panty-liners': {
    title: 'Panty liners',
    guide: 'Pack plenty; they weigh little',
    reason:
      "When you can't change your underwear, changing a liner keeps you clean and comfortable.",
  },
  'body-wipes': {
    title: 'Large body wipes',
    guide: 'One a day per person',
    reason:
      'There may be no bath for about a week. One large wipe freshens your whole body.',
    keywords: 'wet',
  },
  'opaque-bags': {
    title: 'Opaque waste bags',
    guide: 'With a zip bag for the smell',
    reason:
      'Shelter bins are shared. A bag that no one can see through keeps your rubbish your own business.',
    keywords: 'garbage trash',
  },
  'sanitary-shorts': {
    title: 'Period underwear',
    guide: 'In your size',
    reason:
      "Public stocks can't cover everyone's fit. It guards against leaks when you can't wash clothes or bedding.",
    keywords: 'sanitary shorts',
  },
  'hand-sanitizer': {
    title: 'Disinfecting wipes',
    guide: 'Ten a day per person',
    reason:
      'With no water for washing, wiping your hands before meals and after the toilet helps keep illness away.',
    keywords: 'hand sanitiser sanitizer alcohol',
  },
  'tooth-wipes': {
    title: 'Tooth wipes',
    guide: 'Ten a day each, or mouthwash',
    reason:
      'An unclean mouth raises the risk of pneumonia. These need no water.',
    keywords: 'toothbrush',
  },
  'portable-bidet': {
    title: 'Portable bidet',
    guide: 'Or a bottle cap with small holes',
    reason:
      "When you can't bathe, a little water is enough to wash where it matters most.",
  },
  'toilet-paper': {
    title: 'Toilet paper',
    guide: 'Flattened, in a plastic bag',
    reason: 'It runs out fast in shared toilets, and doubles as tissues.',
    keywords: 'tissue',
  },
  'personal-alarm': {
    title: 'Personal alarm',
    guide: 'Clipped to the strap',
    reason:
      "Shelters get dark and crowded. One pull calls people over when you can't shout.",
    keywords: 'buzzer',
  },
  headlamp: {
    title: 'Headlamp',
    guide: 'One each, with spare batteries',
    reason:
      "In a power cut you can't see broken glass. A headlamp leaves both hands free.",
    keywords: 'torch flashlight light',
  },
  whistle: {
    title: 'Whistle',
    guide: 'One each, within reach',
    reason:
      'If you are trapped, a whistle carries further than your voice and takes less breath.',
  },
  'waist-pouch': {
    title: 'Waist pouch',
    guide: 'Slim enough to sleep with',
    reason:
      'Things have been stolen in shelters. Keep your money, phone and keys on your body, even at night.',
    keywords: 'bag valuables',
  },
  helmet: {
    title: 'Helmet or padded hood',
    guide: 'One each, kept beside the bag',
    reason:
      'Tiles, glass and signs can fall in aftershocks. Put it on before you step outside.',
  },
  'work-gloves': {
    title: 'Work gloves',
    guide: 'Cut- and heat-resistant',
    reason: 'You may have to move broken glass or fallen furniture to get out.',
  },
  underwear: {
    title: 'Underwear',
    guide: '3 days per person',
    reason:
      'Spares in your size may not reach the shelter, and washing is hard. Disposable pairs work too.',
    keywords: 'knickers panties bra',
  },
  poncho: {
    title: 'Opaque poncho',
    guide: 'Long, and not see-through',
    reason: 'It is a changing room, a toilet screen and a warm layer in one.',
    keywords: 'rain blanket',
  },
  'warm-clothes': {
    title: 'A change of clothes',
    guide: 'Long sleeves, trousers, socks',
    reason:
      'Covered skin is safer among debris, and shelter floors are cold. Change the set with the season.',
    keywords: 'warm',
  },
  'sturdy-shoes': {
    title: 'Thick-soled shoes',
    guide: 'Worn in, and kept beside the bag',
    reason:
      'Floors and streets may be covered in glass. Worn-in shoes are kinder to your feet on a long walk.',
    keywords: 'slippers',
  },
  'skin-care': {
    title: 'Skin care and lip balm',
    guide: 'Travel sizes',
    reason:
      'Skin gets dry and sore in a shelter. Many women asked for these, and a familiar routine is a comfort.',
    keywords: 'cream moisturiser',
  },
  'dry-shampoo': {
    title: 'Dry shampoo and hair ties',
    guide: 'A small bottle',
    reason:
      'Days of unwashed hair wear you down. This freshens it without water.',
  },
  'contraceptive-pills': {
    title: 'Contraceptive pills',
    guide: 'If you take them',
    reason:
      'Clinics and pharmacies may be closed, and the pill can be hard to ask for in a shelter. Talk to your doctor or pharmacist about keeping a spare supply.',
    keywords: 'birth control',
  },
  'prescription-medicine': {
    title: 'Prescription medicine',
    guide: 'About a week spare',
    reason:
      'Regular medicine is hard to get after a disaster. Ask your doctor or pharmacist how to keep some in hand.',
    keywords: 'medication',
  },
  'common-medicine': {
    title: 'Painkillers and remedies',
    guide: 'For pain, stomach and colds',
    reason:
      'Familiar remedies can tide you over until you reach a doctor. Ask a pharmacist which ones suit you.',
    keywords: 'medicine',
  },
  'medicine-notebook': {
    title: 'Medicine notebook',
    guide: 'A copy, with proof of insurance',
    reason:
      "It tells any doctor or pharmacist exactly what you take, even if you can't recall the names.",
    keywords: 'okusuri techo',
  },
  masks: {
    title: 'Masks',
    guide: 'One a day per person',
    reason:
      "They help guard against infection and a dry throat, and cover your face on days when you can't wash it.",
  },
  'first-aid-kit': {
    title: 'First-aid kit',
    guide: 'Plasters, gauze, thermometer',
    reason:
      'Cuts from glass and debris are common, and clinics are busy with the badly hurt.',
    keywords: 'bandage',
  },
  glasses: {
    title: 'Spare glasses',
    guide: 'Or daily contact lenses',
    reason:
      'There may be no clean water for lens care, and you need to see clearly to get out safely.',
    keywords: 'contacts',
  },
  'heat-packs': {
    title: 'Heat packs',
    guide: 'Two a day per person',
    reason:
      'They help you stay warm with the heating off. Follow the packet, and take them off before you sleep.',
    keywords: 'kairo warmer',
  },
  'maternal-handbook': {
    title: 'Maternal health handbook',
    guide: 'With clinic cards, in a zip bag',
    reason:
      "A doctor or midwife who has never met you can see your history and your child's at a glance.",
    keywords: 'boshi techo',
  },
  'liquid-formula': {
    title: 'Liquid formula',
    guide: '6 feeds a day for one baby',
    reason:
      'It needs no water, heating or mixing. Unopened, it keeps for 6 to 12 months; throw away what is left after a feed.',
    keywords: 'milk',
  },
  'baby-diapers': {
    title: 'Baby diapers',
    guide: 'Ten a day per child',
    reason:
      'Donated diapers may be the wrong size. Swap yours for the next size up as your child grows.',
    keywords: 'nappies',
  },
  'disposable-bottles': {
    title: 'Disposable bottles or cups',
    guide: 'One for every feed',
    reason:
      "Without clean water you can't wash a bottle. A fresh disposable bottle or paper cup is safer.",
    keywords: 'baby',
  },
  'baby-wipes': {
    title: 'Baby wipes',
    guide: 'Alcohol-free',
    reason:
      'They keep delicate skin clean when there is no bath, and grown-ups can use them too.',
  },
  'baby-food': {
    title: 'Baby food and snacks',
    guide: '3 a day per child',
    reason:
      "Children may refuse food that they don't know, and allergy-safe meals are scarce. Pack what yours already eats.",
    keywords: 'allergy',
  },
  'nursing-cape': {
    title: 'Nursing cape and breast pads',
    guide: 'A large stole works too',
    reason:
      'A shelter may have no private place to feed. A cape lets you nurse wherever you are.',
    keywords: 'breastfeeding',
  },
  'care-food': {
    title: 'Care food',
    guide: 'Keep 2 weeks of any special diet at home',
    reason:
      'Relief meals can be hard to chew or swallow. Pack the soft food and thickener they already know.',
    keywords: 'porridge thickener',
  },
  'adult-diapers': {
    title: 'Adult diapers',
    guide: 'Their usual size and type',
    reason:
      'Toilets may be far away or out of order, and donated supplies may not fit.',
    keywords: 'nappies incontinence',
  },
  'care-medicine': {
    title: 'Their medicine and aids',
    guide: 'With their medicine notebook',
    reason:
      'Their medicine must not run out. Add denture cleaner and hearing-aid batteries if they use them.',
    keywords: 'dentures hearing',
  },
  'help-card': {
    title: 'Help card and care plan',
    guide: 'Filled in, and carried by them',
    reason:
      'If you are separated, it tells a stranger what support they need and whom to call.',
    keywords: 'evacuation',
  },
  'pet-food': {
    title: 'Pet food',
    guide: '5 to 7 days, with water',
    reason:
      'Aid for people comes first, and shelters may have no pet food at all. A familiar taste helps a nervous animal eat.',
    keywords: 'cat dog',
  },
  'pet-id-tag': {
    title: 'Pet ID tag',
    guide: 'Worn at all times',
    reason:
      'A frightened pet can bolt. A tag with your number, along with a microchip, is how it finds its way back.',
    keywords: 'microchip collar',
  },
  'pet-carrier': {
    title: 'Pet carrier and lead',
    guide: 'Kept beside the bag',
    reason:
      'Pets usually stay in a cage at a shelter. Let yours get used to it now, and tuck in its health record and a photo of you together.',
    keywords: 'cage leash',
  },
  'pet-toilet-supplies': {
    title: 'Pet sheets or litter',
    guide: 'With bags for the waste',
    reason:
      'At a shelter you clean up after your own pet. Good hygiene makes it easier for everyone to share the space.',
    keywords: 'toilet',
  },
  'drinking-water': {
    title: 'Drinking water',
    guide: '3 L a day per person',
    reason:
      'The taps may stop for days. Water is heavy, so carry a little and keep the rest at home.',
  },
  'ready-to-eat-food': {
    title: 'Ready-to-eat food',
    guide: '3 a day per person',
    reason:
      'With no gas or power, you need food that you can open and eat. Pick things you actually like.',
    keywords: 'meals snacks',
  },
  'power-bank': {
    title: 'Power bank and cable',
    guide: 'Charged, with a cable for each phone',
    reason:
      'Your phone is your news, your map and your line to family. Keep it alive through a power cut.',
    keywords: 'charger battery',
  },
  cash: {
    title: 'Cash and coins',
    guide: 'Small notes and 10-yen coins',
    reason:
      'Cards and phone payments may stop with the power. Public phones take 10-yen coins.',
    keywords: 'money',
  },
  'id-copies': {
    title: 'ID copies and contacts',
    guide: 'On paper, in a zip bag',
    reason:
      'If your phone dies or your purse is lost, paper still shows who you are and whom to call.',
    keywords: 'documents',
  },
  radio: {
    title: 'Pocket radio',
    guide: 'AM and FM, with spare batteries',
    reason:
      "It brings official news when the network is down, and saves your phone's battery.",
  },
};
