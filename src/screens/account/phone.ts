export {formatPhone} from '../../utils/phone';
