import type {LocalizedText, RecordCategoryId} from '../../src/domain/types';

export interface RecordTemplate {
  categoryId: RecordCategoryId;
  /** `{}` stands for one of `subjects`. */
  title: LocalizedText;
  subjects?: LocalizedText[];
  eventTypes?: string[];
  distanceRangeKm?: [min: number, max: number];
  qualificationCode?: string;
}

export interface RecurringTemplate extends RecordTemplate {
  /** Frequency relative to the other recurring templates. */
  weight: number;
}

/** Parses comma-separated `Korean/English` pairs. */
function parseTexts(pairs: string): LocalizedText[] {
  return pairs.split(',').map(parseText);
}

function parseText(pair: string): LocalizedText {
  const [ko = '', en = ''] = pair.split('/').map(part => part.trim());
  return {ko, en};
}

const routes = parseTexts(`
  한강/the Han River, 양재천/Yangjae Stream, 석촌호수/Seokchon Lake,
  청계천/Cheonggye Stream, 중랑천/Jungnang Stream, 탄천/Tan Stream,
  안양천/Anyang Stream, 경의선숲길/the Gyeongui Line trail`);
const sports = parseTexts(`
  요가/Yoga, 필라테스/Pilates, 수영/Swimming, 클라이밍/Climbing,
  배드민턴/Badminton, 테니스/Tennis, 웨이트/Weights, 탁구/Table tennis`);
const mountains = parseTexts(`
  북한산/Bukhansan, 관악산/Gwanaksan, 인왕산/Inwangsan, 청계산/Cheonggyesan,
  도봉산/Dobongsan, 아차산/Achasan, 설악산/Seoraksan`);
const books = parseTexts(`
  소년이 온다/Human Acts, 아몬드/Almond, 코스모스/Cosmos, 데미안/Demian,
  파친코/Pachinko, 사피엔스/Sapiens, 어린 왕자/The Little Prince, 모모/Momo,
  노인과 바다/The Old Man and the Sea, 오만과 편견/Pride and Prejudice`);
const studies = parseTexts(`
  일본어/Japanese, 스페인어/Spanish, 파이썬/Python, 수채화/Watercolour,
  기타/Guitar, 한국사/Korean history, 사진/Photography, 도예/Pottery`);
const destinations = parseTexts(`
  강릉/Gangneung, 전주/Jeonju, 경주/Gyeongju, 속초/Sokcho, 군산/Gunsan,
  안동/Andong, 단양/Danyang, 공주/Gongju`);
const campsites = parseTexts(
  '가평/Gapyeong, 홍천/Hongcheon, 태안/Taean, 포천/Pocheon',
);
const foreignCities = parseTexts(
  '후쿠오카/Fukuoka, 오사카/Osaka, 타이베이/Taipei, 삿포로/Sapporo',
);
const dishes = parseTexts(`
  김치찌개/kimchi stew, 잡채/japchae, 갈비찜/braised ribs, 김밥/gimbap,
  미역국/seaweed soup, 해물파전/seafood pancake, 라자냐/lasagne,
  수제비/sujebi, 소금빵/salt bread, 비빔국수/spicy noodles`);
const friends = parseTexts(`
  고등학교 친구/a school friend, 대학 동기/a college classmate,
  옛 직장 동료/a former colleague, 고향 친구/a hometown friend`);
const causes = parseTexts(`
  유기견 보호소/the dog shelter, 무료 급식소/the soup kitchen,
  동네 도서관/the local library`);
const everydayEvents = parseTexts(`
  옷장 정리/Sorted out the wardrobe, 부모님께 안부 전화/Called my parents,
  화분 분갈이/Repotted the plants, 6시에 일어나기/Up at six,
  도시락 싸기/Packed my own lunch, 전시회 관람/Went to an exhibition,
  가계부 정리/Balanced the budget, 손편지 쓰기/Wrote a letter by hand,
  새 카페 발견 ☕/Found a new cafe ☕, 대청소/Deep-cleaned the flat`);

// prettier-ignore
export const recurringTemplates: RecurringTemplate[] = [
  {weight: 32, categoryId: 'exercise', title: parseText('{} 달리기/Run along {}'), subjects: routes, distanceRangeKm: [3, 11]},
  {weight: 14, categoryId: 'exercise', title: parseText('{} 저녁 산책/Evening walk by {}'), subjects: routes, distanceRangeKm: [1.5, 5]},
  {weight: 5, categoryId: 'exercise', title: parseText('{} 자전거/Bike ride along {}'), subjects: routes, distanceRangeKm: [8, 20]},
  {weight: 24, categoryId: 'exercise', title: parseText('{} 한 시간/{} for an hour'), subjects: sports},
  {weight: 3, categoryId: 'exercise', title: parseText('{} 정상/Top of {}'), subjects: mountains, distanceRangeKm: [4, 12], eventTypes: ['summit']},
  {weight: 36, categoryId: 'learning', title: parseText('{} 공부/{} lesson'), subjects: studies},
  {weight: 6, categoryId: 'learning', title: parseText('『{}』 완독/Finished {}'), subjects: books, eventTypes: ['book']},
  {weight: 1, categoryId: 'learning', title: parseText('{} 강의 완강/{} course completed'), subjects: studies, eventTypes: ['course']},
  {weight: 4, categoryId: 'travel', title: parseText('{} 여행/Trip to {}'), subjects: destinations, distanceRangeKm: [260, 620]},
  {weight: 1, categoryId: 'travel', title: parseText('혼자 떠난 {}/{} on my own'), subjects: destinations, eventTypes: ['soloTrip']},
  {weight: 1, categoryId: 'travel', title: parseText('{} 캠핑/Camping in {}'), subjects: campsites, eventTypes: ['camping']},
  {weight: 1, categoryId: 'travel', title: parseText('{} 3박 4일/Four days in {}'), subjects: foreignCities, distanceRangeKm: [1100, 3000], eventTypes: ['tripAbroad']},
  {weight: 48, categoryId: 'everyday', title: parseText('{}/{}'), subjects: everydayEvents},
  {weight: 14, categoryId: 'everyday', title: parseText('{} 만들기/Made {}'), subjects: dishes, eventTypes: ['cooking']},
  {weight: 5, categoryId: 'everyday', title: parseText('{}와 저녁/Dinner with {}'), subjects: friends, eventTypes: ['reunion']},
  {weight: 2, categoryId: 'everyday', title: parseText('{} 봉사/Helped at {}'), subjects: causes, eventTypes: ['volunteering']},
];

/** Each occurs at most once. A short history takes the first few. */
// prettier-ignore
export const milestoneTemplates: RecordTemplate[] = [
  {categoryId: 'qualification', title: parseText('정보처리기사 최종 합격/Passed on the second try'), qualificationCode: '1320'},
  {categoryId: 'exercise', title: parseText('첫 하프 마라톤 🎉/First half marathon 🎉'), distanceRangeKm: [21.1, 21.1]},
  {categoryId: 'everyday', title: parseText('1년 적금 만기/A year of savings matured'), eventTypes: ['savingsGoal']},
  {categoryId: 'qualification', title: parseText('한식조리기능사 실기 합격/Passed the Korean cooking exam'), qualificationCode: '7910'},
  {categoryId: 'learning', title: parseText('JLPT N2 합격/Passed JLPT N2'), eventTypes: ['language']},
  {categoryId: 'everyday', title: parseText('망원동으로 이사/Moved to Mangwon'), eventTypes: ['newHome']},
  {categoryId: 'qualification', title: parseText('제빵기능사 합격/Certified bread baker'), qualificationCode: '7893'},
  {categoryId: 'learning', title: parseText('대학교 졸업/University graduation'), eventTypes: ['graduation']},
  {categoryId: 'everyday', title: parseText('첫 월급/First pay cheque'), eventTypes: ['firstPay']},
  {categoryId: 'qualification', title: parseText('지게차운전기능사 합격/Forklift licence'), qualificationCode: '7875'},
  {categoryId: 'exercise', title: parseText('춘천마라톤 완주/Finished the Chuncheon Marathon'), distanceRangeKm: [42.2, 42.2]},
  {categoryId: 'qualification', title: parseText('공인중개사 합격/Licensed real estate agent'), qualificationCode: '9630'},
];

export const notesByCategory: Record<RecordCategoryId, LocalizedText[]> = {
  qualification: parseTexts(`
    퇴근하고 매일 두 시간씩 공부한 보람이 있다./Two hours after work every day paid off.,
    발표 화면을 세 번이나 다시 확인했다./I reloaded the results page three times.`),
  exercise: parseTexts(`
    나가기 싫었는데 역시 하길 잘했다./I nearly stayed home. Glad I went.,
    지난번보다 숨이 덜 찼다./Less out of breath than last time.,
    내일은 다리가 좀 아플 것 같다./My legs will feel this tomorrow.,
    끝나고 먹은 국밥이 최고였다./The gukbap afterwards was the best part.`),
  learning: parseTexts(`
    어려웠던 부분이 드디어 이해됐다./The hard part finally made sense.,
    출퇴근길에 조금씩 했다./A little at a time on the subway.,
    노트를 세 쪽이나 채웠다./Filled three pages with notes.`),
  travel: parseTexts(`
    계획 없이 걸은 길이 제일 좋았다./The unplanned walk was my favourite.,
    비가 왔지만 그래서 더 운치 있었다./It rained and that made it better.,
    다음에는 부모님과 같이 와야지./Next time I am bringing my parents.`),
  everyday: parseTexts(`
    미루던 일이라 속이 시원하다./I had been putting this off for weeks.,
    작은 일인데 하루 종일 기분이 좋았다./A small thing that made my day.,
    다음 달에도 또 해야겠다./Doing this again next month.`),
};
