export {findDistrict, type DistrictResult} from './findDistrict';
