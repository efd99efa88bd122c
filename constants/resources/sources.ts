export interface Source {
  title: string;
  publisher: string;
  url: string;
}

export const SOURCES = {
  feeding: {
    title: 'What should I feed my rabbit?',
    publisher: 'Tatton Vets',
    url: 'https://tattonvets.co.uk/what-should-i-feed-my-rabbit/',
  },
  vegetables: {
    title: 'Vegetables and fruits',
    publisher: 'Veterinary Partner',
    url: 'https://veterinarypartner.vin.com/default.aspx?pid=19239&catId=102922&id=5262547&ind=1607&objTypeID=1007',
  },
  portions: { title: 'Diet', publisher: 'ojaipet.com', url: 'http://ojaipet.com/diet_sub5.html' },
  treats: {
    title: 'Treats',
    publisher: 'ontariorabbits.org',
    url: 'https://ontariorabbits.org/diet/treats/',
  },
  poisons: {
    title: 'Common poisons',
    publisher: 'RSPCA',
    url: 'http://www.rspca.org.uk/allaboutanimals/pets/rabbits/health/poisoning/common',
  },
  poisonousFoods: {
    title: 'Poisonous foods',
    publisher: 'Pets4Homes',
    url: 'https://www.pets4homes.co.uk/pet-advice/information-on-foods-that-are-poisonous-or-dangerous-for-rabbits.html',
  },
  poisonousPlants: {
    title: 'Poisonous plants',
    publisher: 'pawsomerabbits.com',
    url: 'https://pawsomerabbits.com/plants-that-are-poisonous-to-rabbits/',
  },
  space: {
    title: 'Minimum size',
    publisher: 'RSPCA Worcester',
    url: 'http://www.rspca-worcester.org/rabbit-care-information/minimum-size-requirements',
  },
  litter: {
    title: 'Litter training',
    publisher: 'Long Island Rabbit Rescue',
    url: 'https://longislandrabbitrescue.org/litter-training',
  },
  routineCare: {
    title: 'Routine health care',
    publisher: 'MSD Veterinary Manual',
    url: 'https://www.msdvetmanual.com/en-gb/all-other-pets/rabbits/routine-health-care-of-rabbits',
  },
  grooming: {
    title: 'Grooming',
    publisher: 'House Rabbit Network',
    url: 'https://www.rabbitnetwork.org/grooming-your-bunny/',
  },
  fipronil: {
    title: 'Fipronil is toxic to rabbits',
    publisher: 'ANSES',
    url: 'https://13.anses.fr/en/content/antiparasitics-containing-fipronil-are-toxic-rabbits',
  },
  stasis: {
    title: 'Stasis and ileus',
    publisher: 'The Veterinary Nurse',
    url: 'https://www.theveterinarynurse.com/review/article/gastrointestinal-stasis-and-obstructive-ileus-in-the-rabbit',
  },
  obstruction: {
    title: 'Intestinal obstruction',
    publisher: 'harcourt-brown.co.uk',
    url: 'https://www.harcourt-brown.co.uk/articles/sudden-or-unexpected-death/differential-diagnosis-list/intestinal-obstruction',
  },
  vetTrips: {
    title: 'Vet trips',
    publisher: 'Lynwood Animal Hospital',
    url: 'https://lynwoodanimalhospital.ca/tips-for-taking-your-rabbit-to-the-vet/',
  },
  handling: {
    title: 'Handling',
    publisher: 'SPCA New Zealand',
    url: 'https://www.spca.nz/advice-and-welfare/article/how-to-safely-handle-your-rabbits',
  },
  droppings: {
    title: 'Poop 101',
    publisher: 'Bunny Wonderland',
    url: 'https://bunnywonderlandsg.com/2020/08/27/rabbit-poop-101-%F0%9F%92%A9/',
  },
  diarrhea: {
    title: 'Diarrhoea',
    publisher: 'VetHelpDirect',
    url: 'https://vethelpdirect.com/pet-health-library/condition-rabbt-diarrhoea/',
  },
  urine: {
    title: 'Red urine',
    publisher: 'Mayne Vets',
    url: 'https://www.maynevets.co.uk/2018/08/red-urine/',
  },
  dental: {
    title: 'Dental problems',
    publisher: 'Companion Life',
    url: 'https://www.companionlife.co.uk/advice-from-the-expert-spotting-signs-of-dental-problems-in-rabbits/',
  },
  incisors: {
    title: 'Never trim incisors',
    publisher: 'MediRabbit',
    url: 'http://www.medirabbit.com/EN/Dental_diseases/Treatment/Clipping.htm',
  },
  summer: {
    title: 'Summer dangers',
    publisher: 'Melbourne Rabbit Clinic',
    url: 'https://www.melbournerabbitclinic.com/summer-dangers/',
  },
  heatstroke: {
    title: 'Heat stroke',
    publisher: 'westleysworld.com',
    url: 'https://westleysworld.com/thefiles/heat-exhaustion-and-heat-stroke',
  },
  flystrike: {
    title: 'Flystrike',
    publisher: 'St Kitts Veterinary Group',
    url: 'https://stkittsvet.co.uk/st-kitts-veterinary-group-advice/flystrike',
  },
  maggots: {
    title: 'Maggots',
    publisher: 'Hope Vets',
    url: 'https://www.hopevets.com/neither-rabbit-ever-want-maggots/',
  },
  ukVaccine: {
    title: 'Vaccine datasheet',
    publisher: 'NOAH Compendium',
    url: 'https://www.noahcompendium.co.uk/?id=-476284',
  },
  usVaccine: {
    title: 'Vaccines',
    publisher: 'Houston PetTalk',
    url: 'https://www.houstonpettalk.com/pet-care/do-rabbits-require-vaccines/',
  },
  neutering: {
    title: 'Neutering',
    publisher: 'Park Vet Group',
    url: 'https://www.parkvetgroup.com/pet-help-advice/rabbits/85-neutering-your-rabbit',
  },
  bonding: {
    title: 'A guide to bonding pairs',
    publisher: 'paperzz.com',
    url: 'https://paperzz.com/doc/7651981/rabbits-%E2%80%93-a-guide-to-bonding-pairs',
  },
  behavior: {
    title: 'Why does my rabbit…?',
    publisher: 'bunny.org.uk',
    url: 'https://bunny.org.uk/why-does-my-rabbit/',
  },
  communication: {
    title: 'Communication',
    publisher: 'Pets4Homes',
    url: 'https://www.pets4homes.co.uk/pet-advice/different-methods-of-rabbit-communication.html',
  },
} satisfies Record<string, Source>;
