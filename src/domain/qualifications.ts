import qualificationRows from '../../catalog/qualifications.json';
import {createLookup} from './catalog';
import type {Language} from './types';

export interface Qualification {
  code: string;
  name: string;
  grade: string;
  nameEn: string;
  nameEnSource: string;
  /** Former and everyday names, for search only; never displayed. */
  aliases: string[];
}

export const qualifications: readonly Qualification[] = qualificationRows;

export const findQualification = createLookup(qualifications, ({code}) => code);

export function getQualificationName(
  qualification: Qualification,
  language: Language,
): string {
  return language === 'ko' ? qualification.name : qualification.nameEn;
}
