import { buildLog, RABBIT_ID } from '@/dev/testing/factories';
import { findUsualMeal, listRecentMeals, selectDefaultRabbitIds } from '@/lib/logs/log-history';

function buildFeeding(food: string, at = '2027-01-08T08:00:00Z') {
  return buildLog({ type: 'feeding', at, data: { food } });
}

describe('listRecentMeals', () => {
  it('lists a meal once regardless of case', () => {
    const meals = listRecentMeals([
      buildFeeding('Basil'),
      buildFeeding('basil'),
      buildFeeding('Dill'),
    ]);

    expect(meals.map((meal) => meal.food)).toEqual(['Basil', 'Dill']);
  });
});

describe('findUsualMeal', () => {
  const history = [
    buildFeeding('Romaine', '2027-01-08T23:00:00Z'),
    buildFeeding('Pellets', '2027-01-08T08:00:00Z'),
  ];

  it.each([
    ['2027-01-09T07:30:00Z', 'Pellets'],
    ['2027-01-10T00:30:00Z', 'Romaine'],
  ])('at %s returns %s', (now, expectedFood) => {
    expect(findUsualMeal(history, [RABBIT_ID], Date.parse(now))?.food).toBe(expectedFood);
  });

  it('omits a meal that one of the rabbits has not had', () => {
    const sharedHistory = [...history, { ...buildFeeding('Pellets'), rabbitId: 'pepper' }];
    const romaineTime = Date.parse('2027-01-09T23:00:00Z');

    expect(findUsualMeal(sharedHistory, [RABBIT_ID, 'pepper'], romaineTime)?.food).toBe('Pellets');
  });
});

describe('selectDefaultRabbitIds', () => {
  const rabbitIds = ['clover', 'pepper', 'maple'];
  const history = [
    buildLog({ rabbitId: 'clover', at: '2027-01-09T08:00:00Z' }),
    buildLog({ rabbitId: 'pepper', at: '2027-01-09T08:00:00.000+00:00' }),
    buildLog({ rabbitId: 'maple', at: '2027-01-09T07:00:00Z' }),
  ];

  it('selects the rabbits of the latest entry of a routine type', () => {
    expect(selectDefaultRabbitIds(history, 'hay', rabbitIds)).toEqual(['clover', 'pepper']);
  });

  it('selects every rabbit for a routine type without history', () => {
    expect(selectDefaultRabbitIds(history, 'water', rabbitIds)).toEqual(rabbitIds);
  });

  it('ignores the logs of rabbits that are not offered', () => {
    expect(selectDefaultRabbitIds(history, 'hay', ['maple'])).toEqual(['maple']);
  });

  it('selects no rabbit for an observation', () => {
    expect(selectDefaultRabbitIds(history, 'weight', rabbitIds)).toEqual([]);
  });

  it('selects the only rabbit for an observation', () => {
    expect(selectDefaultRabbitIds(history, 'weight', ['maple'])).toEqual(['maple']);
  });
});
