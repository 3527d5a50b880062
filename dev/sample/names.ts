import type { Language } from '@/constants/preferences';

interface SampleNames {
  givenNames: string[];
  familyNames: string[];
  teams: string[];
  opponents: string[];
  locations: string[];
  lineup: string;
  notes: string;
}

/** All names are invented. */
export const SAMPLE_NAMES: Record<Language, SampleNames> = {
  en: {
    givenNames:
      'Avery Blake Casey Devon Ellis Finley Harper Jordan Kendall Logan Morgan Noa Parker Quinn Reese Sage Taylor Wren Rowan Emery Marley Skylar Tatum'.split(
        ' ',
      ),
    familyNames:
      'Alder Brandt Castillo Dunmore Eze Farrow Greer Hale Ito Joyner Keane Lindqvist Moreau Nakai Okafor Pruitt Rhee Soto Thorne'.split(
        ' ',
      ),
    teams: [
      'Bayview Herons',
      'Bayview U12 Boys',
      'Bayview Men',
      'Bayview Sixes',
      'Bayview U10 Girls',
    ],
    opponents: [
      'Millbrook Foxes',
      'North Ridge',
      'Lakeside Storm',
      'Cedar Falls',
      'Eastport Tide',
      'Granite Hill',
    ],
    locations: ['Bayview Park', 'Riverside Turf 2', 'Memorial Field'],
    lineup: 'First choice',
    notes: 'Strong ride in the second half. Work on clears under pressure.',
  },
  ko: {
    givenNames:
      '서연 지우 하윤 민서 지안 수아 유진 예린 다은 채원 시우 현서 은우 지민 가온 소율 나윤 태린 해원 도연 주안 연우 세아'.split(
        ' ',
      ),
    familyNames: '김 이 박 최 정 강 조 윤 장 임 한 오 서 신 권 황 안 송 류'.split(' '),
    teams: ['한빛 헤론스', '한빛 U12 남자부', '한빛 남자부', '한빛 식시즈', '한빛 U10 여자부'],
    opponents: [
      '가람 폭시스',
      '북악 라크로스',
      '호수 스톰',
      '솔내 클럽',
      '동해 타이드',
      '바위고개',
    ],
    locations: ['한빛 체육공원', '강변 보조구장', '시민 운동장'],
    lineup: '베스트 라인업',
    notes: '후반 라이드가 좋았다. 압박 속 클리어를 더 연습할 것.',
  },
};
