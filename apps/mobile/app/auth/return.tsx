export { SignInReturnScreen as default } from '#features/account';
